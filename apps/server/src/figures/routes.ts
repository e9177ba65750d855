import { Readable } from 'node:stream';
import {
  activityExportSchema,
  figuresSchema,
  idParamsSchema,
  periodSchema,
} from '@breakfast/contract/schemas';
import { venueFor } from '../access/venue-access';
import type { Routes } from '../http/api';
import { activityCsv } from './activity-csv';
import { readFigures } from './figures';

export const figureRoutes: Routes = (api, { database: { read } }) => {
  api.get(
    '/venues/:id/figures',
    {
      schema: {
        summary: "Your venue's visits, customers and rewards over a period",
        params: idParamsSchema,
        querystring: periodSchema,
        response: { 200: figuresSchema },
      },
    },
    async ({ caller, params, query }) =>
      readFigures(read, await venueFor(read, params.id, caller, 'manage'), query),
  );

  api.get(
    '/venues/:id/activity.csv',
    {
      schema: {
        summary: "Your venue's activity over a period, for a spreadsheet",
        params: idParamsSchema,
        querystring: activityExportSchema,
      },
    },
    async ({ caller, params, query }, reply) => {
      const venue = await venueFor(read, params.id, caller, 'manage');
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="activity-${query.from}-${query.to}.csv"`,
        )
        .send(Readable.from(activityCsv(read, venue, query), { objectMode: false }));
    },
  );
};
