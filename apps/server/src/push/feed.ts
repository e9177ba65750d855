export * from '../feed';
