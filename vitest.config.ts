import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  setupFiles: ['packages/contract/test/seed-properties.ts'],
};
// These choose their own databases and start processes of their own, so they run once.
const OPERATIONS = ['apps/server/test/operations/**/*.test.ts'];
const api = { ...shared, include: ['apps/server/test/**/*.test.ts'], exclude: OPERATIONS };

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      { test: { ...api, name: 'sqlite', env: { TEST_DATABASE_URL: '' } } },
      ...(process.env.TEST_DATABASE_URL ? [{ test: { ...api, name: 'postgres' } }] : []),
      { test: { ...shared, name: 'operations', include: OPERATIONS, testTimeout: 180_000 } },
    ],
  },
});
