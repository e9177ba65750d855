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
  .command('serve')
  .description('run the service on DATA_DIR, or on PostgreSQL when DATABASE_URL is set')
  .action(async () => (await import('./commands/serve')).serve(settings()));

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
  if (!(error instanceof OperatorError || error instanceof DatabaseUnavailable)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
