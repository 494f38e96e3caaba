import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../config';
import { billPatient } from '../testing/billing';
import { requireEncryption } from './serve';
import { pathlab, signInAt, startServing } from './testing/processes';

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'pathlab-serve-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

it('keeps the demo across a stop and a kill -9, and shares its folder with nobody', async () => {
  const env = { PATHLAB_DATA: emptyFolder() };
  const login = { orgCode: 'OTHER', username: 'frontdesk', password: 'demo-pass' };
  let server = await startServing(env);
  onTestFinished(async () => void (await server.stop()));
  await expect(pathlab('serve', env)).rejects.toThrow('already using the data folder');

  const made = [];
  for (const signal of ['SIGTERM', 'SIGKILL'] as const) {
    made.unshift((await billPatient(await signInAt(server.url, login), ['CBC'])).number);
    expect(await server.stop(signal)).toBe(signal === 'SIGTERM' ? 0 : null);
    server = await startServing(env);
    const { api, branchId } = await signInAt(server.url, login);
    const { items } = await api.listBills({ query: { branchId } });
    expect(items.map(({ number }) => number)).toEqual(made);
  }
}, 300_000);

it('refuses a real lab on the built-in database, with the reason', async () => {
  const folder = emptyFolder();
  const create =
    'lab create --code CITY --name C --branch-code A --branch-name A --owner a --owner-name A';
  await expect(pathlab(create, { PATHLAB_DATA: folder }, 'a long secret')).rejects.toThrow(
    'does not sync to disk',
  );
  expect(readdirSync(folder)).toEqual([]);
});

it('serves real labs beyond loopback only with TLS or a declared proxy', () => {
  const check = (env: Record<string, string>) => () =>
    requireEncryption(readConfig({ DATABASE_URL: 'postgres:///labs', HOST: '0.0.0.0', ...env }));
  expect(check({})).toThrow('unencrypted');
  expect(check({ HOST: '127.0.0.1.example.com' })).toThrow('unencrypted');
  expect(check({ HOST: '::1' })).not.toThrow();
  expect(check({ PATHLAB_TLS_CERT: 'cert.pem', PATHLAB_TLS_KEY: 'key.pem' })).not.toThrow();
  expect(check({ PATHLAB_TRUST_PROXY: '10.0.0.2' })).not.toThrow();
});
