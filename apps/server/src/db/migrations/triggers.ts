// Released migrations are built from this file, so what it writes for them must never change.
// The operator's sqlite3 reads every trigger, so they use nothing newer than SQLite 3.35.
import type { DialectName } from '../handle';

interface RowEvent {
  name: string;
  /** Such as `update of status on venues`. */
  on: string;
  when?: string;
}

/** Pairs of a condition and the sentence that refuses it. The first that holds is raised. */
export type Rules = readonly (readonly [condition: string, sentence: string])[];

export interface TriggerWriter {
  /** Runs the statements for each row, once it is written. */
  after(event: RowEvent, statements: string): string;
  /** Refuses the whole statement when one of its rows breaks a rule. */
  refuse(event: RowEvent, rules: Rules): string;
  /** Whether two values differ, where null is a value like any other. */
  differs(a: string, b: string): string;
}

export const quote = (text: string): string => `'${text.replaceAll("'", "''")}'`;

const condition = (when?: string): string => (when ? `when (${when})` : '');

function inSqlite(timing: string, { name, on, when }: RowEvent, body: string): string {
  return `create trigger ${name} ${timing} ${on} ${condition(when)} begin ${body} end;\n`;
}

// The search path is fixed, since the console's own may lead elsewhere.
function inPostgres(timing: string, { name, on, when }: RowEvent, body: string): string {
  return `
    create function ${name}() returns trigger language plpgsql set search_path from current
    as $$ begin ${body} return coalesce(new, old); end $$;
    create trigger ${name} ${timing} ${on} for each row ${condition(when)} execute function ${name}();
  `;
}

export const TRIGGERS: Record<DialectName, TriggerWriter> = {
  sqlite: {
    after: (event, statements) => inSqlite('after', event, statements),
    refuse: (event, rules) =>
      inSqlite(
        'before',
        event,
        rules
          .map(([broken, sentence]) => `select raise(abort, ${quote(sentence)}) where ${broken};`)
          .join('\n'),
      ),
    differs: (a, b) => `(${a} is not ${b})`,
  },
  postgres: {
    after: (event, statements) => inPostgres('after', event, statements),
    refuse: (event, rules) =>
      inPostgres(
        'before',
        event,
        rules
          .map(
            ([broken, sentence]) =>
              `if (${broken}) then raise check_violation using message = ${quote(sentence)}; end if;`,
          )
          .join('\n'),
      ),
    differs: (a, b) => `(${a} is distinct from ${b})`,
  },
};

/** PostgreSQL alters no table that has deferred triggers waiting, and migrations share a transaction. */
export function settleDeferred(dialect: DialectName): string {
  return dialect === 'postgres'
    ? 'set constraints venue_changed immediate; set constraints venue_changed deferred;'
    : '';
}
