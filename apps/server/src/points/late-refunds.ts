export { currentPoints } from './refunds';
