import { spaceCode } from '@breakfast/contract';
import { typedEmailSchema } from '@breakfast/contract/schemas';
import { renewRecoveryCode } from '../accounts/recovery-codes';
import { findByEmail } from '../accounts/users';
import { openExistingDatabase } from '../db/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { withDatabase } from './with-database';

export async function printRecoveryCode(settings: Settings, typedEmail: string): Promise<void> {
  const email = typedEmailSchema.safeParse(typedEmail).data;
  const code = await withDatabase(
    settings,
    (database) =>
      database.write(async (tx) => {
        const account = email && (await findByEmail(tx, email));
        if (!account) throw new OperatorError(`No account has the e-mail ${typedEmail}.`);
        return renewRecoveryCode(tx, account.id);
      }),
    openExistingDatabase,
  );
  console.log(spaceCode(code).replaceAll(' ', '-'));
}
