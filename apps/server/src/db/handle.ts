import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { Tables } from './tables';

export type DialectName = 'sqlite' | 'postgres';

export interface Connection {
  /** `reused` marks a text that will run again and again, and is worth keeping prepared. */
  query<Row>(
    text: string,
    values: readonly unknown[],
    reused?: boolean,
  ): QueryResult<Row> | Promise<QueryResult<Row>>;
  /** Several statements without parameters. */
  script(text: string): void | Promise<void>;
}

const DIALECTS = {
  sqlite: [SqliteAdapter, SqliteQueryCompiler, SqliteIntrospector],
  postgres: [PostgresAdapter, PostgresQueryCompiler, PostgresIntrospector],
} as const;

class BorrowedDriver extends DummyDriver {
  private readonly borrowed: DatabaseConnection;

  constructor(connection: Connection) {
    super();
    this.borrowed = {
      executeQuery: async (query) => connection.query(query.sql, query.parameters),
      streamQuery: () => {
        throw new Error('Read large tables in pages.');
      },
    };
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this.borrowed;
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions come from Database.write and Database.snapshot.');
  }
}

/** Kysely on a connection whose transactions `Database` manages. */
export class Handle extends Kysely<Tables> {
  constructor(
    readonly dialect: DialectName,
    readonly raw: Connection,
  ) {
    const [Adapter, Compiler, Introspector] = DIALECTS[dialect];
    super({
      dialect: {
        createDriver: () => new BorrowedDriver(raw),
        createAdapter: () => new Adapter(),
        createQueryCompiler: () => new Compiler(),
        createIntrospector: (db) => new Introspector(db),
      },
    });
  }
}
