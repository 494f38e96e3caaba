import pg from 'pg';
import { COLUMN_PARSERS, DatabaseUnavailable, sqlState, type Driver } from './driver';

const MAX_PREPARED_STATEMENTS = 400;
const CONNECTION_FAULT = /^(08|53|57P)/;

function unavailableOr(error: unknown): never {
  const state = sqlState(error);
  if (state !== undefined && !CONNECTION_FAULT.test(state)) throw error;
  throw new DatabaseUnavailable('The database is not answering', { cause: error });
}

export function connectPostgres(connectionString: string): Driver {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(COLUMN_PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    // Queries started together share a round trip.
    pipeline: true,
    keepAlive: true,
    idleTimeoutMillis: 600_000,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 60_000,
  } as pg.PoolConfig);
  // A broken connection also fails its query, which is where it is handled.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  // A named statement is planned once per connection, which is most of a small query's cost.
  const names = new Map<string, string>();
  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };

  return {
    durable: true,
    async withConnection(work) {
      const client = await pool.connect().catch((cause: Error) => {
        throw new DatabaseUnavailable(`Cannot connect to PostgreSQL: ${cause.message}`, { cause });
      });
      const { stream } = client.connection;
      // Queries started together leave in one write, and so wake the server once.
      const batched = (): pg.PoolClient => {
        stream.cork();
        process.nextTick(() => stream.uncork());
        return client;
      };
      let broken = false;
      try {
        return await work({
          exec: (script) => batched().query(script).catch(unavailableOr),
          query: (text, values, rowMode) =>
            batched()
              .query({ name: nameOf(text), text, values, ...(rowMode === 'array' && { rowMode }) })
              .then(({ rows }) => rows, unavailableOr),
        });
      } catch (error) {
        broken = error instanceof DatabaseUnavailable;
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
