import { hash } from 'node:crypto';
import type { QueryResult } from 'kysely';
import pg from 'pg';
import {
  DatabaseUnavailable,
  LOCK_WAIT_MS,
  READ_FORMAT,
  requireFormat,
  type Database,
  type OpenOptions,
  type Work,
} from './database';
import { Handle, type Connection } from './handle';
import { SERVICE_NAME } from './migrations/guards/service-mark';

const CONNECT_WAIT_MS = 5000;
const PROBE_IDLE_AFTER_MS = 10_000;

// The server gives up first. Our own clock is for when it has stopped answering altogether,
// and the last deadline frees the locks of a node that has.
const OUR_DEADLINE_MS = 8000;
const SET_DEADLINES =
  'set statement_timeout = 7000; set idle_in_transaction_session_timeout = 10000';

// A migration takes this lock whole, so the format holds until the write ends.
const HOLD_FORMAT = `lock table schema_version in row share mode; ${READ_FORMAT}`;

const DEADLOCK = '40P01';

// Writes share one lock, so whoever takes it whole runs alone. Its two-part key is apart from `lock`'s.
const BEGIN = 'begin isolation level read committed';
const BEGIN_AMONG_OTHERS = `${BEGIN}; select pg_advisory_xact_lock_shared(0, 0)`;
const BEGIN_ALONE = `${BEGIN}; select pg_advisory_xact_lock(0, 0)`;

// SQLSTATE: connection lost, out of disk or connections, lock wait over, shutting down, I/O, read-only.
const PASSING_FAULT = /^(08|53|55P03|57|58|25006|25P03|40P01)/;

function explained(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const isOurMistake = error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code ?? '');
  return isOurMistake ? error : new DatabaseUnavailable(error);
}

function rethrow(error: unknown): never {
  throw explained(error);
}

function isDeadlock(error: unknown): boolean {
  return error instanceof Error && (error.cause as pg.DatabaseError | undefined)?.code === DEADLOCK;
}

function isSilence(error: unknown): boolean {
  return error instanceof DatabaseUnavailable && !(error.cause instanceof pg.DatabaseError);
}

function handleOn(client: pg.Pool | pg.PoolClient): Handle {
  const connection: Connection = {
    async query<Row>(
      text: string,
      values: readonly unknown[],
      reused = false,
    ): Promise<QueryResult<Row>> {
      const name = reused ? hash('sha1', text, 'base64') : undefined;
      const result = await client.query({ name, text, values: [...values] }).catch(rethrow);
      return { rows: result.rows as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
    },
    async script(text) {
      await client.query(text).catch(rethrow);
    },
  };
  return new Handle('postgres', connection);
}

// A connection that breaks says so through its next query; unheard, the event would end the process.
function ignoreBreak(): void {}

export function connectionSettings(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return {
    // The driver means to stop verifying certificates under these modes in its next version.
    connectionString: url.replace(
      /([?&]sslmode=)(prefer|require|verify-ca)\b/,
      url.includes('uselibpqcompat=true') ? '$&' : '$1verify-full',
    ),
    types,
    application_name: SERVICE_NAME,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_IDLE_AFTER_MS,
    connectionTimeoutMillis: CONNECT_WAIT_MS,
  };
}

function openPool(url: string, withDeadlines = false): pg.Pool {
  return new pg.Pool({
    ...connectionSettings(url),
    max: 10,
    query_timeout: withDeadlines ? OUR_DEADLINE_MS : undefined,
    // Not as start-up parameters, which PgBouncer refuses.
    onConnect: (client) =>
      client
        .on('error', ignoreBreak)
        .query(`set lock_timeout = ${LOCK_WAIT_MS}; ${withDeadlines ? SET_DEADLINES : ''}`),
  }).on('error', ignoreBreak);
}

export function openPostgres(url: string, { format, withDeadlines }: OpenOptions = {}): Database {
  // Two pools, so that writes which wait for a lock cannot starve the reads.
  const readers = openPool(url, withDeadlines);
  const writers = openPool(url, withDeadlines);
  const handles = new WeakMap<pg.PoolClient, Handle>();

  async function transaction<Result>(
    pool: pg.Pool,
    begin: string,
    work: Work<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrow);
    const handle = handles.get(client) ?? handleOn(client);
    handles.set(client, handle);
    let broken = false;
    try {
      if (pool === readers || format === undefined) await handle.raw.script(begin);
      else {
        const results = await client.query(`${begin}; ${HOLD_FORMAT}`).catch(rethrow);
        requireFormat([results].flat().at(-1)?.rows ?? [], format);
      }
      const result = await work(handle);
      await handle.raw.script('commit');
      return result;
    } catch (error) {
      // A rollback would only queue behind the query that got no answer. Hanging up does the same.
      broken = isSilence(error);
      if (!broken) await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    read: handleOn(readers),
    snapshot: (work) =>
      transaction(readers, 'begin isolation level repeatable read read only', work),
    async write(work) {
      try {
        return await transaction(writers, BEGIN_AMONG_OTHERS, work);
      } catch (error) {
        if (!isDeadlock(error)) throw error;
        // Among the others again, it could lose again.
        return transaction(writers, BEGIN_ALONE, work);
      }
    },
    async close() {
      await Promise.all([readers.end(), writers.end()]);
    },
  };
}
