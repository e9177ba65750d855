// Node.js 20 gives a thread none of its parent's loaders, so a thread of the sources registers its own.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
export default (await import(workerData)).default;
