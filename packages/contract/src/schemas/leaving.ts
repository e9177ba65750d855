export * from './account-deletion';
