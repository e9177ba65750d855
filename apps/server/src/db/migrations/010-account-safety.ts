import { plainEmail } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../handle';
import type { Spelling } from './spellings';

const SIGN_OUT = 'delete from sessions where user_id = new.id;';

const SIGN_OUT_WHEN_BARRED = {
  sqlite: `
    create trigger sign_out_when_barred after update of barred on users when new.barred = 1
    begin ${SIGN_OUT} end;
  `,
  postgres: `
    create function sign_out_barred() returns trigger language plpgsql as $$
    begin ${SIGN_OUT} return null; end $$;
    create trigger sign_out_when_barred after update of barred on users
    for each row when (new.barred = 1) execute function sign_out_barred();
  `,
};

export function accountSafety({ dialect }: Spelling): string {
  return `
    alter table users add column recovery_code_seen integer not null default 1;
    alter table users add column barred integer not null default 0
      constraint "barred is 1 or 0" check (barred in (0, 1));
    ${SIGN_OUT_WHEN_BARRED[dialect]}
  `;
}

/** Takes invisible characters out of e-mails. Where that would give two accounts one, both stay as they are. */
accountSafety.afterwards = async (tx: Handle): Promise<void> => {
  const unusual = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where(
      tx.dialect === 'sqlite'
        ? sql<boolean>`email glob '*[^!-~]*'`
        : sql<boolean>`email ~ '[^!-~]'`,
    )
    .orderBy('created_at')
    .execute();
  for (const { id, email } of unusual) {
    const plain = plainEmail(email);
    await tx
      .updateTable('users')
      .set({ email: plain })
      .where('id', '=', id)
      .where(({ not, exists }) =>
        not(exists(tx.selectFrom('users').select('id').where('email', '=', plain))),
      )
      .execute();
  }
};
