import { accountDeletionRoutes } from './account-deletion/routes';
import { accountRoutes } from './accounts/routes';
import { broadcastRoutes } from './broadcasts/routes';
import type { Context } from './context';
import { discoveryRoutes } from './discovery/routes';
import { figureRoutes } from './figures/routes';
import { friendRoutes } from './friends/routes';
import type { Api, Routes } from './http/api';
import { createApi } from './http/create-api';
import { healthRoutes } from './health/routes';
import { linkRoutes } from './links/routes';
import { listingRoutes } from './listings/routes';
import { offerRoutes } from './offers/routes';
import { pageRoutes } from './pages/routes';
import { placeRoutes } from './places/routes';
import { pointRoutes } from './points/routes';
import { pushRoutes } from './push/routes';
import { Switchboard } from './push/switchboard';
import { reportRoutes } from './reports/routes';
import { reviewRoutes } from './reviews/routes';
import { rewardRoutes } from './rewards/routes';
import { savedRoutes } from './saved/routes';
import { tillRoutes } from './tills/routes';
import { venueRoutes } from './venues/routes';
import { webAppRoutes } from './web-app/routes';

const AREAS: Routes[] = [
  healthRoutes,
  accountRoutes,
  venueRoutes,
  discoveryRoutes,
  listingRoutes,
  savedRoutes,
  pointRoutes,
  rewardRoutes,
  tillRoutes,
  linkRoutes,
  friendRoutes,
  figureRoutes,
  reviewRoutes,
  reportRoutes,
  broadcastRoutes,
  offerRoutes,
  accountDeletionRoutes,
  placeRoutes,
  pageRoutes,
  webAppRoutes,
];

/** Builds the HTTP app from its parts and listens to nothing, so that tests can inject. */
export async function buildApp(parts: Omit<Context, 'push'>): Promise<Api> {
  const switchboard = new Switchboard();
  const context = { ...parts, push: switchboard };
  const api = await createApi(context);
  for (const routes of [...AREAS, pushRoutes(switchboard)]) {
    api.register(async (scope: Api) => routes(scope, context));
  }
  return api;
}
