import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from './server';

/** Playwright's global setup: seeds the data folder that every worker's server starts from. */
export default async function seed() {
  const folder = await mkdtemp(join(tmpdir(), 'pathlab-e2e-'));
  process.env.E2E_FOLDER = folder;
  await (await serve(join(folder, 'seed'))).stop();
  return () => rm(folder, { recursive: true, force: true });
}
