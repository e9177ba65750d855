export { buildWebAppIfStale as default } from '../../apps/server/src/web-app/build';
