import { migrate as applyMigrations } from 'drizzle-orm/pg-proxy/migrator';
import { assetPath } from '../assets';
import { transact } from './database';
import type { Driver } from './driver';

// Roles belong to the cluster and are left out of dumps, so a migration cannot make this one.
const ENSURE_APP_ROLE = `
  do $$ begin
    if not exists (select from pg_roles where rolname = 'pathlab_app') then
      create role pathlab_app nologin;
    end if;
    if not pg_has_role('pathlab_app', 'usage') then
      grant pathlab_app to current_user;
    end if;
  end $$`;

// Servers that start together take turns.
const BEGIN = `begin; select pg_advisory_xact_lock(hashtext('pathlab migrate')); ${ENSURE_APP_ROLE}`;

export const migrate = (driver: Driver): Promise<void> =>
  driver.withConnection((connection) =>
    transact(connection, BEGIN, (tx) =>
      applyMigrations(
        tx,
        async (scripts) => {
          for (const script of scripts) await connection.exec(script);
        },
        { migrationsFolder: assetPath('migrations') },
      ),
    ),
  );
