export { accountDeletionRoutes as leavingRoutes } from '../account-deletion/routes';
