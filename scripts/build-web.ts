import { buildWebAppIfStale } from '../apps/server/src/web-app/build';

await buildWebAppIfStale();
