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
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { GUEST } from '../http/sign-in-check';
import { toCandidates } from '../venues/claims';
import { serveMapFiles } from './map-routes';
import { ServedRegion } from './served-region';

export const placeRoutes: Routes = async (api, context) => {
  const region = new ServedRegion(context);
  // Says at start, not at the first request, when the region has to be built again.
  region.open();
  api.addHook('onListen', async () => region.prepare());
  api.addHook('onClose', () => region.close());
  await serveMapFiles(api, region);

  api.get(
    '/region',
    { config: GUEST, schema: { summary: 'The built region', response: { 200: regionSchema } } },
    () => region.require().info,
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
      const found = await region.ask(only === 'cities' ? 'findCity' : 'geocode', q, {
        near,
        language,
      });
      if (!found) throw new Refusal('not_found', { message: 'We found no place of that name.' });
      return found;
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
    ({ query }) => region.ask('reverseGeocode', query.at, query.lang),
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
      const found = await region.ask('findBusinesses', q, near);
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
    async ({ query }) => {
      const walk = await region.ask('walk', query.from, query.to);
      if (!walk) throw new Refusal('no_route');
      return walk;
    },
  );
};
