import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createDatabase } from '../db/database';
import type { Driver } from '../db/driver';
import { migrate } from '../db/migrate';
import { createPglite, pgliteDriver } from '../db/pglite';
import { connectPostgres } from '../db/postgres';
import { seedDemoLabs } from '../demo/labs';

/** 07:30 in India. Every test lab's clock starts here. */
export const TEST_START = '2027-01-06T02:00:00.000Z';

async function fill(driver: Driver): Promise<void> {
  await migrate(driver);
  await seedDemoLabs({ db: createDatabase(driver), clock: () => new Date(TEST_START) });
}

/** Makes a database on the TEST_DATABASE_URL server, and gives its address. */
export async function createPostgresDatabase(template = 'template0'): Promise<string> {
  const url = new URL(process.env.TEST_DATABASE_URL ?? '');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = connectPostgres(url.href);
  await admin.withConnection(({ exec }) => exec(`create database ${name} template ${template}`));
  await admin.close();
  url.pathname = name;
  return url.href;
}

/** Migrates and seeds once. Gives the name from which `copyTemplate` makes copies. */
export async function buildTemplate(pgliteFile: string): Promise<string> {
  if (process.env.TEST_DATABASE_URL) {
    const url = await createPostgresDatabase();
    const driver = connectPostgres(url);
    await fill(driver).finally(() => driver.close());
    return new URL(url).pathname.slice(1);
  }
  const pglite = await createPglite();
  await fill(pgliteDriver(pglite));
  await writeFile(pgliteFile, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  return pgliteFile;
}

export async function copyTemplate(template: string): Promise<Driver> {
  if (process.env.TEST_DATABASE_URL) return connectPostgres(await createPostgresDatabase(template));
  return pgliteDriver(await createPglite({ loadDataDir: new Blob([await readFile(template)]) }));
}
