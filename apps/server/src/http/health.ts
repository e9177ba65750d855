import { z } from 'zod';
import type { Routes } from './api';
import { PUBLIC } from './sign-in-check';

export const healthRoutes: Routes = (api, { database }) => {
  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether this node can serve',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      await database.read.selectFrom('schema_version').selectAll().execute();
      return { ok: true } as const;
    },
  );
};
