import type { Database } from './db/database';

export type Clock = () => Date;

/** What the server is built from. Nothing reads a global database or clock. */
export interface Services {
  db: Database;
  clock: Clock;
}
