import {
  candidateListSchema,
  geocodeQuerySchema,
  geocodeSchema,
  placeQuerySchema,
  placeSchema,
  regionSchema,
  reverseQuerySchema,
  walkQuerySchema,
  walkSchema,
} from '@breakfast/contract/schemas';
import { geocode, reverseGeocode } from '@breakfast/region';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { GUEST } from '../http/sign-in-check';
import { toCandidates } from '../venues/claims';
import { Atlas } from './atlas';
import { serveMapFiles } from './map-routes';

export const placeRoutes: Routes = async (api, context) => {
  const atlas = new Atlas(context);
  // Says at start, not at the first request, when the region has to be built again.
  atlas.fromRegion(({ info }) => info);
  api.addHook('onListen', async () => atlas.prepareCities());
  await serveMapFiles(api, atlas);

  api.get(
    '/region',
    { config: GUEST, schema: { summary: 'The built region', response: { 200: regionSchema } } },
    () => atlas.requireRegion().info,
  );

  api.get(
    '/geocode',
    {
      config: GUEST,
      schema: {
        summary: 'Find an address, street or landmark in the region, or a city anywhere',
        querystring: geocodeQuerySchema,
        response: { 200: geocodeSchema },
      },
    },
    async ({ query: { q, near, only, lang: language } }) => {
      const sources = atlas.sources();
      if (only === 'cities') sources.addresses = undefined;
      const [best, ...alternatives] = await geocode(sources, q, { near, language });
      if (!best) throw new Refusal('not_found', { message: 'We found no place of that name.' });
      return { ...best, alternatives, ambiguous: false };
    },
  );

  api.get(
    '/geocode/reverse',
    {
      schema: {
        summary: 'The nearest address, or else street, or else city',
        querystring: reverseQuerySchema,
        response: { 200: placeSchema },
      },
    },
    ({ query }) => reverseGeocode(atlas.sources(), query.at, query.lang),
  );

  api.get(
    '/geocode/businesses',
    {
      schema: {
        summary: "The region's cafés by name, to fill in the registration form",
        querystring: placeQuerySchema,
        response: { 200: candidateListSchema },
      },
    },
    async ({ query: { q, near } }) => {
      const found = atlas.fromRegion((region) => region.searchBusinesses(q, near)) ?? [];
      return { businesses: await toCandidates(context.database.read, found, near) };
    },
  );

  api.get(
    '/route',
    {
      config: GUEST,
      schema: {
        summary: 'The shortest walk within the region',
        querystring: walkQuerySchema,
        response: { 200: walkSchema },
      },
    },
    ({ query }) => {
      const walk = atlas.fromRegion((region) => region.walk(query.from, query.to));
      if (!walk) throw new Refusal('no_route');
      return walk;
    },
  );
};
