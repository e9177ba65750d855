import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT = join(fileURLToPath(import.meta.url), '../..');
export const DIST = join(PROJECT, 'dist');

/** Where the server serves dist/. */
export const BASE = '/app';
