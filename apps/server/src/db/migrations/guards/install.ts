// The console may do what the rules allow and nothing else, so a new column starts closed to it.
// The guards are no migration: they are dropped before the migrations run, and written anew after them.
import type { DialectName, Handle } from '../../handle';
import { quote, TRIGGERS, type Rules } from '../triggers';
import { consoleRules, type TableRules } from './rules';
import { IS_CONSOLE } from './service-mark';
import { POSTGRES_HELPERS, type Check } from './values';
import { consoleEditsAreApproved } from './venue-rules';

const CATALOGUE = {
  sqlite: {
    columns: `select tables.name as "table", columns.name as "column"
      from sqlite_master as tables, pragma_table_info(tables.name) as columns
      where tables.type = 'table' and tables.name not glob 'sqlite_*'`,
    drops: `select 'drop trigger ' || name as statement from sqlite_master
      where type = 'trigger' and name glob 'guard_*'`,
  },
  postgres: {
    columns: `select relname as "table", attname as "column"
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = to_regnamespace(quote_ident(current_schema())) and relkind = 'r'
        and attnum > 0 and not attisdropped`,
    drops: `select format('drop function %s cascade', oid::regprocedure) as statement from pg_proc
      where pronamespace = to_regnamespace(quote_ident(current_schema())) and starts_with(proname, 'guard_')`,
  },
};

interface ForeignKey {
  table: string;
  column: string;
  parent: string;
  action: string;
}

const FOREIGN_KEYS_OF_SQLITE = `
  select tables.name as "table", keys."from" as "column", keys."table" as parent, keys.on_delete as action
  from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys where tables.type = 'table'`;

async function select<Row>(tx: Handle, text: string): Promise<Row[]> {
  return (await tx.raw.query<Row>(text, [])).rows;
}

/** The triggers of one table. */
class TableGuard {
  constructor(
    private readonly dialect: DialectName,
    private readonly table: string,
    private readonly rules: TableRules,
  ) {}

  private refuse(operation: string, rules: Rules, column?: string): string {
    if (rules.length === 0) return '';
    const { dialect, table } = this;
    const event = column
      ? { name: `guard_${table}_${column}`, on: `${operation} of "${column}" on ${table}` }
      : { name: `guard_${operation}_${table}`, on: `${operation} on ${table}` };
    return TRIGGERS[dialect].refuse({ ...event, when: IS_CONSOLE[dialect] }, rules);
  }

  private closed(what: string): string {
    return `${what} ${this.rules.why}`;
  }

  /** PostgreSQL looks once a statement, which costs the service least. */
  refuseAll(operation: string, unless = 'false'): string {
    const { dialect, table } = this;
    const sentence = this.closed(`The console cannot ${operation} rows of ${table}.`);
    if (dialect === 'sqlite') return this.refuse(operation, [[`not (${unless})`, sentence]]);
    return `create trigger guard_${operation}_${table} before ${operation} on ${table}
      when (${IS_CONSOLE.postgres}) execute function guard_refuse(${quote(sentence)});`;
  }

  private broken(column: string, { holds, must }: Check): Rules[number] {
    return [
      `not coalesce(${holds(`new."${column}"`)}, false)`,
      `${this.table}.${column} must ${must}.`,
    ];
  }

  insert(): string {
    const { insert, columns = {}, row = [] } = this.rules;
    if (!insert) return this.refuseAll('insert');
    const checks = Object.entries(columns).map(([column, check]) => this.broken(column, check));
    return this.refuse('insert', [...checks, ...insert, ...row]);
  }

  /** Only what changes is judged, so an odd value from an earlier release blocks nothing else. */
  update(allColumns: string[]): string {
    const { columns, update = [], row = [] } = this.rules;
    if (!columns) return this.refuseAll('update');
    const ifChanged = (column: string, [isBroken, sentence]: Rules[number]): Rules[number] => [
      `${TRIGGERS[this.dialect].differs(`new."${column}"`, `old."${column}"`)} and ${isBroken}`,
      sentence,
    ];
    const closed = allColumns
      .filter((column) => !(column in columns))
      .map((column) =>
        ifChanged(column, [
          'true',
          this.closed(`The console cannot change ${this.table}.${column}.`),
        ]),
      );
    const checks = Object.entries(columns).map(
      ([column, check]) => [column, ifChanged(column, this.broken(column, check))] as const,
    );
    if (this.dialect === 'postgres') {
      return this.refuse('update', [
        ...closed,
        ...checks.map(([, rule]) => rule),
        ...update,
        ...row,
      ]);
    }
    // SQLite compiles a trigger into every statement that could fire it, so each column has its own.
    return [
      this.refuse('update', [...closed, ...update, ...row]),
      ...checks.map(([column, rule]) => this.refuse('update', [rule], column)),
    ].join('');
  }

  /** A row whose parent has gone may always follow it. */
  delete(keys: ForeignKey[]): string {
    if (this.rules.delete) return this.refuse('delete', this.rules.delete);
    const isOrphan = keys.map(
      ({ column, parent }) =>
        `old.${column} is not null and not exists (select 1 from ${parent} where id = old.${column})`,
    );
    return this.refuseAll('delete', isOrphan.join(' or ') || undefined);
  }
}

/** sqlite3 starts with foreign keys off, so triggers do their work there. */
function followForeignKeys(keys: ForeignKey[]): string[] {
  const acting = keys.filter(({ action }) => action === 'CASCADE' || action === 'SET NULL');
  return acting.map(({ table, column, parent, action }) =>
    TRIGGERS.sqlite.after(
      { name: `guard_key_${table}_${column}`, on: `delete on ${parent}`, when: IS_CONSOLE.sqlite },
      `${action === 'CASCADE' ? `delete from ${table}` : `update ${table} set ${column} = null`}
        where ${column} = old.id;`,
    ),
  );
}

const REFUSE_IN_POSTGRES = `
  create function guard_refuse() returns trigger language plpgsql
  as $$ begin raise check_violation using message = tg_argv[0]; end $$;`;

export async function dropGuards(tx: Handle): Promise<void> {
  const drops = await select<{ statement: string }>(tx, CATALOGUE[tx.dialect].drops);
  for (const { statement } of drops) await tx.raw.script(statement);
}

/** Tables that the rules do not name are not the service's, and are left alone. */
export async function installGuards(tx: Handle): Promise<void> {
  const { dialect } = tx;
  const columns = await select<{ table: string; column: string }>(tx, CATALOGUE[dialect].columns);
  const rulesByTable = consoleRules(dialect);
  const declared = dialect === 'sqlite' ? await select<ForeignKey>(tx, FOREIGN_KEYS_OF_SQLITE) : [];
  const keys = declared.filter(({ table }) => table in rulesByTable);
  const guards = Object.entries(rulesByTable).flatMap(([table, rules]) => {
    const guard = new TableGuard(dialect, table, rules);
    return [
      guard.insert(),
      guard.update(columns.filter((of) => of.table === table).map(({ column }) => column)),
      guard.delete(keys.filter((key) => key.table === table)),
      dialect === 'postgres' ? guard.refuseAll('truncate') : '',
    ];
  });
  await tx.raw.script(
    [
      dialect === 'postgres' ? REFUSE_IN_POSTGRES + POSTGRES_HELPERS : '',
      ...guards,
      ...followForeignKeys(keys),
      ...extraTriggers(dialect),
    ].join('\n'),
  );
}

function extraTriggers(dialect: DialectName): string[] {
  const { after } = TRIGGERS[dialect];
  return [
    consoleEditsAreApproved(dialect),
    // The service removes a leaver's keys in pieces, so they have no foreign key.
    after(
      { name: 'guard_keys_follow_account', on: 'delete on users', when: IS_CONSOLE[dialect] },
      'delete from idempotency_keys where user_id = old.id;',
    ),
  ];
}
