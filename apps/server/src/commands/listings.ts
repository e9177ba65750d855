import { openRegion } from '@breakfast/region';
import { importListings } from '../listings/import-listings';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { withDatabase } from './with-database';

export async function importRegionListings(settings: Settings): Promise<void> {
  const region = openRegion(settings.regionDir);
  if (!region) {
    throw new OperatorError(
      `${settings.regionDir} holds no region. Build one with the "region" command.`,
    );
  }
  console.log(`Importing the ${region.businesses.length} cafés of ${region.info.name}`);
  const counts = await withDatabase(settings, (database) => importListings(database, region));
  const outcomes = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`Listings: ${outcomes.join(', ')}.`);
}
