#!/usr/bin/env node
import {
  PAGE_LANGUAGES,
  PUBLIC_PAGES,
  type PageLanguage,
  type PublicPage,
} from '@breakfast/contract';
import { RegionError } from '@breakfast/region/error';
import { Argument, program } from 'commander';
import { DatabaseUnavailable } from './db/database';
import { OperatorError } from './operator-error';
import { readSettings, SETTINGS_HELP, type Settings } from './settings';

const settings = (): Settings => readSettings(process.env);

program
  .name('breakfast-bar-finder')
  .description('Find the breakfast bar that fits your diet, earn points there, and treat friends.')
  .addHelpText('after', SETTINGS_HELP);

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
  .description('build the map, addresses and walks of a town or a country into DATA_DIR/region')
  .argument('<files...>', 'OpenStreetMap extracts in the .osm.pbf format, up to 3 GB in all')
  .action(async (files: string[]) =>
    (await import('./commands/region')).buildRegionFrom(settings(), files),
  );

program
  .command('cities')
  .description("index the world's cities now, which serve otherwise does as it starts")
  .action(async () => void (await (await import('./places/city-index')).loadCities(settings())));

program
  .command('listings')
  .description("import the region's cafés as unclaimed listings, or bring them up to date")
  .action(async () => (await import('./commands/listings')).importRegionListings(settings()));

program
  .command('ledger:check')
  .description('recompute every balance and rating from the history; exit 1 when one differs')
  .action(async () => (await import('./commands/ledger-check')).checkLedger(settings()));

program
  .command('backup')
  .description('copy the SQLite database and the region while the service runs')
  .argument('<dir>', 'a new folder, which then works as a DATA_DIR')
  .action(async (dir: string) => (await import('./commands/backup')).backUp(settings(), dir));

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR into the empty one at DATABASE_URL')
  .action(async () => (await import('./commands/move-to-postgres')).moveToPostgres(settings()));

program
  .command('recovery-code')
  .description('print a new recovery code for someone whom you have identified')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email: string) =>
    (await import('./commands/recovery-code')).printRecoveryCode(settings(), email),
  );

program
  .command('page-text')
  .description(
    'print the text that a public page comes with, to edit as DATA_DIR/pages/PAGE.LANGUAGE.md',
  )
  .addArgument(new Argument('<page>').choices(PUBLIC_PAGES))
  .addArgument(new Argument('<language>').choices(PAGE_LANGUAGES))
  .action(async (page: PublicPage, language: PageLanguage) =>
    console.log((await import('./pages/texts')).TEXTS[language].pages[page].trim()),
  );

function isMendable(error: unknown): error is Error {
  if ([OperatorError, RegionError, DatabaseUnavailable].some((kind) => error instanceof kind))
    return true;
  // The system's own refusals, such as a folder that cannot be written or a full disk.
  return error instanceof Error && 'syscall' in error;
}

try {
  await program.parseAsync();
} catch (error) {
  if (!isMendable(error)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
