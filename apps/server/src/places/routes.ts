import { regionSchema } from '@breakfast/contract';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';

export const placeRoutes: Routes = (api) => {
  api.get(
    '/region',
    { schema: { summary: 'The built region', response: { 200: regionSchema } } },
    () => {
      throw new Refusal('not_found', { message: 'No region is built.' });
    },
  );
};
