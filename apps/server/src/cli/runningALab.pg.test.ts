// Runs the shell blocks of docs/running-a-lab.md, so that the page cannot drift from the product.
import type { Transport } from '@pathlab/contract';
import { labDay } from '@pathlab/domain';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { postgresProgram, startPostgres } from '../../../../scripts/postgres.js';
import type { TestUser } from '../testing';
import { billPatient } from '../testing/billing';
import { readPdf } from '../testing/readPdf';
import { enterResults, verifySample } from '../testing/results';
import { createPostgresDatabase } from '../testing/template';
import { PATHLAB, pathlab, run, signInAt, startServing } from './testing/processes';

const PAGE = readFileSync(new URL('../../../../docs/running-a-lab.md', import.meta.url), 'utf8');
const PASSWORD = 'a long secret';
const folder = mkdtempSync(join(tmpdir(), 'pathlab-machine-'));
const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];

beforeAll(async () => {
  const subject = '-subj /CN=lab -addext subjectAltName=IP:127.0.0.1';
  const args = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem ${subject}`;
  await run(['openssl', ...args.split(' ')], {}, { cwd: folder });
});
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the last block under a heading. `sudo -u` becomes a change of database user. */
function follow(heading: string, env: Record<string, string>) {
  const section = PAGE.split('\n## ').find((text) => text.startsWith(`${heading}\n`))!;
  const block = [...section.matchAll(/```sh\n([^]*?)```/g)].at(-1)![1];
  const script = `
    set -e
    PATH="${postgresProgram('')}:$PATH"
    sudo() { PGUSER=$2 "\${@:3}"; }
    pathlab() { ${PATHLAB.map((part) => `"${part}"`).join(' ')} "$@"; }
    ${block}`;
  return run(['bash', '-c', script], env, { cwd: folder });
}

/** A new cluster, set up as the page says. Gives the settings of the service's shell. */
async function newMachine() {
  const cluster = await startPostgres(['fsync=off']);
  onTestFinished(() => cluster.stop());
  const { hostname: PGHOST, port: PGPORT } = new URL(cluster.url);
  // The page makes this role itself, with fewer rights.
  const dropRole = 'reassign owned by pathlab to postgres; drop role pathlab';
  await run([postgresProgram('psql'), '-U', 'postgres', '-c', dropRole], { PGHOST, PGPORT });
  await follow('Create the database', { PGHOST, PGPORT });
  return {
    DATABASE_URL: `postgres://pathlab@${PGHOST}:${PGPORT}/pathlab`,
    PATHLAB_TLS_CERT: cert,
    PATHLAB_TLS_KEY: key,
    NODE_EXTRA_CA_CERTS: cert,
    PATHLAB_PASSWORD: PASSWORD,
    PATHLAB_NEW_PASSWORD: PASSWORD,
  };
}

async function serve(env: Record<string, string>, ...flags: string[]) {
  const server = await startServing(env, ...flags);
  onTestFinished(async () => void (await server.stop()));
  return server.url;
}

const trustingOurCertificate: Transport = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    const options = { method, headers: headers as Record<string, string>, ca: readFileSync(cert) };
    request(url, options, async (reply) => {
      const init = { status: reply.statusCode, headers: reply.headers as Record<string, string> };
      resolve(new Response(new Uint8Array(await buffer(reply)), init));
    })
      .on('error', reject)
      .end(body);
  });

const signIn = (url: string, username: string, password = PASSWORD) =>
  signInAt(url, { orgCode: 'CITY', username, password }, trustingOurCertificate);

async function reportText({ api }: TestUser, billId: string) {
  return (await readPdf(await api.getReportPdf({ params: { billId }, query: {} }))).text;
}

async function figures(url: string, bill: { id: string; createdAt: string }) {
  const owner = await signIn(url, 'asha');
  const { api, branchId } = owner;
  const day = labDay(bill.createdAt);
  const query = { branchId, from: day, to: day };
  return {
    dashboard: await api.getDashboard({ query }),
    cashBook: await api.getBook({ params: { book: 'cash' }, query }),
    bill: await api.getBill({ params: { id: bill.id } }),
    report: await reportText(owner, bill.id),
  };
}

it('takes an empty database to an amended report over TLS, and restores it elsewhere', async () => {
  const first = await newMachine();
  const url = await serve(first);
  expect(url).toMatch(/^https:/);
  const shell = { ...first, PATHLAB_URL: url, PATHLAB_LAB: 'CITY' };
  await follow('Create the lab', shell);
  const untrusting = { ...shell, NODE_EXTRA_CA_CERTS: '' };
  await expect(pathlab('admin user list --user asha', untrusting)).rejects.toThrow(
    'NODE_EXTRA_CA_CERTS',
  );

  const [clerk, doctor] = [await signIn(url, 'pooja'), await signIn(url, 'meera')];
  const bill = await billPatient(clerk, ['TSH'], { payments: [{ mode: 'cash', amount: 400_00 }] });
  expect(bill).toMatchObject({ net: 400_00, status: 'settled' });
  const { id, barcode } = bill.samples[0]!;
  await verifySample(doctor, await enterResults(doctor, { id }, { TSH: '2.51' }));
  const original = await reportText(clerk, bill.id);
  expect(original).toMatch(/2\.51[^]*2009\/1042/);
  expect(original).not.toMatch(/amended|demo/i);

  await pathlab(`admin reopen ${barcode} --user meera --reason Mistyped`, shell);
  await verifySample(doctor, await enterResults(doctor, { id }, { TSH: '5.21' }));
  const before = await figures(url, bill);
  expect(before.report).toMatch(/Amended[^]*5\.21/i);
  expect(before.dashboard).toMatchObject({ bills: 1, cash: 400_00, due: 0, reportsPending: 0 });

  await follow('Back up', shell);
  const second = await newMachine();
  expect(await follow('Restore', second)).toContain('City Diagnostics');
  const restored = await serve(second);
  expect(await figures(restored, bill)).toEqual(before);
  const next = await billPatient(await signIn(restored, 'pooja'), ['CBC']);
  expect(next.number).toMatch(/000002$/);
  expect(next.samples[0]!.barcode).not.toBe(barcode);
}, 600_000);

const CREATE =
  'lab create --code city --name C --branch-code A --branch-name A --owner asha --owner-name A';

it("lets the operator set a lab's plan and let its owner back in, and keeps the demo out", async () => {
  const env = { DATABASE_URL: await createPostgresDatabase() };
  await expect(pathlab(CREATE, env)).rejects.toThrow('No password was given');
  await pathlab(`${CREATE} --plan trial`, env, PASSWORD);
  await expect(pathlab(CREATE, env, PASSWORD)).rejects.toThrow('already exists');
  await expect(pathlab('serve --demo', env)).rejects.toThrow('holds a real lab');

  const url = await serve({ ...env, PATHLAB_TLS_CERT: cert, PATHLAB_TLS_KEY: key });
  await expect(signIn(url, 'asha')).rejects.toMatchObject({ code: 'addon_inactive' });
  await pathlab('lab set CITY --plan cloud', env);
  const { api } = await signIn(url, 'asha');

  await pathlab('lab reset-password city asha', env, 'another secret\n');
  await expect(api.getProfile({})).rejects.toMatchObject({ status: 401 });
  expect((await signIn(url, 'asha', 'another secret')).org.demo).toBe(false);
}, 300_000);

it('puts the demo into an empty database only when asked', async () => {
  const env = { DATABASE_URL: await createPostgresDatabase() };
  const login = { orgCode: 'DEMO', username: 'owner', password: 'demo-pass' };
  await expect(signInAt(await serve(env), login)).rejects.toMatchObject({ code: 'org_not_found' });
  expect((await signInAt(await serve(env, '--demo'), login)).org.demo).toBe(true);
}, 300_000);

it('refuses to listen beyond loopback without TLS', async () => {
  // No such database exists, so nothing would listen even if the refusal were missing.
  const env = { DATABASE_URL: `${process.env.TEST_DATABASE_URL}_absent`, HOST: '0.0.0.0' };
  await expect(pathlab('serve', env)).rejects.toThrow('unencrypted');
});
