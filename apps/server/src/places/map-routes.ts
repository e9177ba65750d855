import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { DAY_MS, MAP_FILES, MAP_FONT } from '@breakfast/contract';
import { glyphFolder, worldGeoJson } from '@breakfast/region';
import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';
import { PUBLIC } from '../http/sign-in-check';
import type { ServedRegion } from './served-region';

const KEPT_FOR_MS = 7 * DAY_MS;

async function loadWorld(): Promise<{ plain: string; gzipped: Buffer }> {
  const plain = await worldGeoJson();
  return { plain, gzipped: await promisify(gzip)(plain) };
}

export async function serveMapFiles(api: Api, region: ServedRegion): Promise<void> {
  await api.register(fastifyStatic, { root: glyphFolder(), serve: false });
  const options = { config: PUBLIC, schema: { hide: true } };

  api.get(MAP_FILES.region, options, (_request, reply) => {
    const { tilesFile } = region.require();
    // The map tells a rebuilt archive by its ETag, also from another origin.
    reply.header('access-control-expose-headers', 'etag, content-range');
    return reply.sendFile(basename(tilesFile), dirname(tilesFile));
  });

  let world: ReturnType<typeof loadWorld> | undefined;
  api.get(MAP_FILES.world, options, async (request, reply) => {
    const { plain, gzipped } = await (world ??= loadWorld());
    reply.type('application/json').header('vary', 'accept-encoding');
    reply.header('cache-control', `public, max-age=${KEPT_FOR_MS / 1000}`);
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });

  api.get<{ Params: { range: string } }>(
    MAP_FILES.glyphs.replace('{fontstack}', MAP_FONT).replace('{range}', ':range(^\\d+-\\d+)'),
    options,
    ({ params }, reply) => reply.sendFile(`${params.range}.pbf`, { maxAge: KEPT_FOR_MS }),
  );
}
