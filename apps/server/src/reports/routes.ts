import { reportInputSchema, reportSchema } from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { fileReport } from './reports';

export const reportRoutes: Routes = (api, { database }) => {
  api.post(
    '/reports',
    {
      schema: {
        summary: 'Report a review, a photo or a venue to the operator',
        body: reportInputSchema,
        response: { 201: reportSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await database.write((tx) => fileReport(tx, caller.id, body))),
  );
};
