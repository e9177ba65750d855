import { openExistingDatabase } from '../db/open';
import { auditLedger } from '../points/audit';
import type { Settings } from '../settings';
import { withDatabase } from './with-database';

export async function checkLedger(settings: Settings): Promise<void> {
  const discrepancies = await withDatabase(settings, auditLedger, openExistingDatabase);
  for (const { rule, rows } of discrepancies) {
    console.log(`${rule}:`);
    for (const row of rows) console.log(`  ${JSON.stringify(row)}`);
  }
  if (discrepancies.length > 0) process.exitCode = 1;
  else console.log('Every balance, total and rating agrees with its history.');
}
