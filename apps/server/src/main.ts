import { RegionError } from '@breakfast/region/error';
import { program } from 'commander';
import { DatabaseUnavailable } from './db/database';
import { OperatorError } from './operator-error';
import { readSettings, type Settings } from './settings';

const settings = (): Settings => readSettings(process.env);

program
  .name('breakfast-bar-finder')
  .description('Find the breakfast bar that fits your diet, earn points there, and treat friends.');

// Each subcommand loads its own code, so that the small ones start fast.
program
  .command('demo')
  .description('serve a city with demo accounts and fictional venues, from DATA_DIR/demo')
  .option(
    '--region <file>',
    'an .osm.pbf extract of the city; Montevideo at first, then the last one',
  )
  .action(async ({ region }: { region?: string }) =>
    (await import('./commands/demo')).runDemo(process.env, region),
  );

program
  .command('serve')
  .description('run the service on DATA_DIR, or on PostgreSQL when DATABASE_URL is set')
  .action(async () => (await import('./commands/serve')).serve(settings()));

program
  .command('region')
  .description("build a city's map, address index and walking network into DATA_DIR/region")
  .argument('<file>', 'an OpenStreetMap extract in the .osm.pbf format')
  .action(async (file: string) =>
    (await import('./commands/region')).buildRegionFrom(settings(), file),
  );

program
  .command('listings')
  .description("import the region's cafés as unclaimed listings, or bring them up to date")
  .action(async () => (await import('./commands/listings')).importRegionListings(settings()));

program
  .command('ledger:check')
  .description('recompute every balance and rating from the history; exit 1 when one differs')
  .action(async () => (await import('./commands/ledger-check')).checkLedger(settings()));

program
  .command('recovery-code')
  .description('print a new recovery code for someone whom you have identified')
  .argument('<email>')
  .action(async (email: string) =>
    (await import('./commands/recovery-code')).printRecoveryCode(settings(), email),
  );

try {
  await program.parseAsync();
} catch (error) {
  const isMendable = error instanceof OperatorError || error instanceof RegionError;
  if (!(isMendable || error instanceof DatabaseUnavailable)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
