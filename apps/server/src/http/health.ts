export * from '../health/routes';
