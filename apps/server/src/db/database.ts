import { DrizzleQueryError, fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { drizzle, type PgRemoteDatabase, type RemoteCallback } from 'drizzle-orm/pg-proxy';
import { setImmediate } from 'node:timers/promises';
import { NIL, validate } from 'uuid';
import { sqlState, type Connection, type Driver } from './driver';

/** A transaction that can see only one lab. Queries started together share a round trip. */
export type Tx = PgRemoteDatabase;

export interface Database {
  durable: boolean;
  /** Every query in it sees the same moment. */
  read<T>(labId: string, work: (tx: Tx) => Promise<T>): Promise<T>;
  /** All or nothing. `work` runs again if it loses a deadlock. */
  write<T>(labId: string, work: (tx: Tx) => Promise<T>): Promise<T>;
  findLabId(orgCode: string): Promise<string | null>;
  close(): Promise<void>;
}

type Values = Record<string, unknown>;

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

// Shared, because it caches each column's SQL name.
const dialect = new PgDialect({ casing: 'snake_case' });

const txOver = (send: RemoteCallback): Tx => drizzle(send, {}, () => dialect);
const senders = new WeakMap<Tx, RemoteCallback>();
const lastStatements = new WeakMap<Tx, Promise<unknown>>();

/**
 * A statement whose SQL is built once, with `sql.placeholder` for its values. Building costs more
 * than running a small query, so this is for those on the path of every request or bill. It is sent
 * at once, whereas Drizzle's own queries wait to be awaited, so it runs ahead of any that follow it.
 */
export function reusable<Rows>(
  build: (db: Tx) => { prepare(name: string): { execute(values: Values): Promise<Rows> } },
): (tx: Tx, values: Values) => Promise<Rows> {
  // Set only while `execute` is on the stack, so a query can never reach another's transaction.
  let send: RemoteCallback | undefined;
  const statement = build(
    txOver((...query) => send?.(...query) ?? Promise.reject(new Error('No transaction'))),
  ).prepare('');
  return (tx, values) => {
    send = senders.get(tx);
    const rows = statement.execute(values);
    send = undefined;
    return rows;
  };
}

/** The same for a statement written as SQL. Its rows are keyed by their columns' names. */
export function reusableSql<Row>(statement: SQL): (tx: Tx, values: Values) => Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (tx, values) => {
    const reply = await senders.get(tx)?.(text, fillPlaceholders(params, values), 'execute');
    return reply?.rows as Row[];
  };
}

/**
 * Lets the commit follow `reusable` statements without waiting for their reply. If one fails, the
 * commit is a rollback and the transaction throws. Call it as the very last thing.
 */
export function commitBehind(tx: Tx, ...statements: unknown[]): void {
  lastStatements.set(tx, Promise.all(statements));
}

/** Runs `work` between `begin` and a commit or a rollback. */
export async function transact<T>(
  connection: Connection,
  begin: string,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  let open = true;
  const send: RemoteCallback = async (text, params, method) => {
    // A straggler from a failed Promise.all must not run in the next caller's transaction.
    if (!open) throw new Error('The transaction has ended');
    return { rows: await connection.query(text, params, method === 'all' ? 'array' : 'object') };
  };
  const tx = txOver(send);
  senders.set(tx, send);
  let value: T;
  try {
    // If `begin` fails, so does every query behind it, so the first need not wait for it.
    [, value] = await Promise.all([connection.exec(begin), work(tx)]);
  } catch (error) {
    open = false;
    await connection.exec('rollback');
    // Drizzle's wrapper quotes the query's parameters, which hold patients' data.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  }
  open = false;
  await Promise.all([lastStatements.get(tx), connection.exec('commit')]);
  return value;
}

export function createDatabase(driver: Driver): Database {
  const inLab = <T>(mode: string, labId: string, work: (tx: Tx) => Promise<T>): Promise<T> => {
    if (!validate(labId)) throw new Error('A lab id must be a UUID');
    // A table's owner and superusers bypass row security, so always step down to the app's role.
    const asLab = `set local role pathlab_app; set local pathlab.lab = '${labId}'`;
    // Compiling a query on a large table takes longer than any of ours takes to run.
    const begin = `begin ${mode}; ${asLab}; set local jit = off`;
    return driver.withConnection((connection) => transact(connection, begin, work));
  };

  // A read has nothing to commit, so its answer does not wait for the transaction to end.
  const read: Database['read'] = (labId, work) =>
    new Promise((resolve, reject) => {
      inLab('isolation level repeatable read, read only', labId, async (tx) => {
        resolve(await work(tx));
        await setImmediate();
      }).catch(reject);
    });

  return {
    durable: driver.durable,
    read,
    async write(labId, work) {
      for (let retries = 0; ; retries++) {
        try {
          return await inLab('isolation level read committed', labId, work);
        } catch (error) {
          if (sqlState(error) !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
        }
      }
    },
    async findLabId(orgCode) {
      const [row] = await read(NIL, (tx) =>
        tx.execute<{ id: string | null }>(sql`select lab_id_for_code(${orgCode}) as id`),
      );
      return row?.id ?? null;
    },
    close: () => driver.close(),
  };
}
