import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { PUBLIC } from '../http/sign-in-check';
import { WEB_APP_DIR } from '../settings';
import { withVenuePreview } from '../venues/link-preview';

// These files' names hold a hash of their content.
const NEVER_CHANGES = /^assets\//;

export const webAppRoutes: Routes = async (api, { database }) => {
  await api.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { config: PUBLIC, schema: { hide: true } };

  api.get('/', options, (_request, reply) => reply.redirect('/app/'));

  for (const url of ['/app', '/app/*']) {
    api.get<{ Params: { '*'?: string } }>(url, options, async (request, reply) => {
      const path = request.params['*'] ?? '';
      if (NEVER_CHANGES.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      if (extname(path)) return reply.sendFile(path);
      if (!existsSync(join(WEB_APP_DIR, 'index.html'))) {
        throw new Refusal('not_found', {
          message: 'The browser app is not built. Run "npm run build:web".',
        });
      }
      const venueId = /^venue\/(\w+)\/?$/.exec(path)?.[1];
      if (venueId) {
        const page = await readFile(join(WEB_APP_DIR, 'index.html'), 'utf8');
        const origin = `${request.protocol}://${request.host}`;
        // The app itself says so when the database is away.
        const preview = await withVenuePreview(database.read, page, venueId, origin).catch(
          () => null,
        );
        if (preview)
          return reply.type('text/html').header('cache-control', 'no-cache').send(preview);
      }
      return reply.sendFile('index.html');
    });
  }
};
