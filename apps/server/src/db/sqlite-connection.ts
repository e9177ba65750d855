import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { DatabaseUnavailable } from './database';
import type { Connection } from './handle';

// Faults of the file or the machine, and not of the statement.
const OUTSIDE_FAULT = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|NOMEM|CORRUPT)/;

// Preparing costs more than running. The bound is for texts that vary, such as those with a list.
const KEPT_STATEMENTS = 500;

function explained(error: unknown): unknown {
  const isOutside = error instanceof Sqlite.SqliteError && OUTSIDE_FAULT.test(error.code);
  return isOutside ? new DatabaseUnavailable(error) : error;
}

export class SqliteConnection implements Connection {
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(readonly native: Sqlite.Database) {}

  query<Row>(text: string, values: readonly unknown[]): QueryResult<Row> {
    try {
      let statement = this.statements.get(text);
      if (!statement) {
        statement = this.native.prepare(text);
        if (this.statements.size >= KEPT_STATEMENTS) this.statements.clear();
        this.statements.set(text, statement);
      }
      if (statement.reader) return { rows: statement.all(values) as Row[] };
      const { changes, lastInsertRowid } = statement.run(values);
      return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
    } catch (error) {
      throw explained(error);
    }
  }

  script(text: string): void {
    try {
      this.native.exec(text);
    } catch (error) {
      throw explained(error);
    }
  }

  command(text: string): void {
    this.query(text, []);
  }
}
