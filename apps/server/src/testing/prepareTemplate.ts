import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildTemplate } from './template';

/** A test runner's global setup: builds the database that each test lab is copied from. */
export default async function prepareTemplate(): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'pathlab-template-'));
  process.env.TEST_TEMPLATE = await buildTemplate(join(folder, 'database.tar'));
  return () => rm(folder, { recursive: true });
}
