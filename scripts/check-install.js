// Installs the last commit from a tarball and from a git URL, and makes a bill on each.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

const scratch = mkdtempSync(join(tmpdir(), 'pathlab-install-'));

// `npm run` passes on its settings and the checkout's programs, which a user's shell would not have.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(?!config_(registry|cache)$)|PATHLAB_|DATABASE_URL$|HOST$)/.test(name),
    ),
  ),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.endsWith('node_modules/.bin'))
    .join(':'),
};

const run = (cwd, program, ...args) => execFileSync(program, args, { cwd, env, stdio: 'inherit' });

async function addressOf(server) {
  for await (const line of createInterface({ input: server.stdout })) {
    const address = /serving on (\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The server stopped before it was serving');
}

async function makeBill(address) {
  const headers = { 'content-type': 'application/json' };
  async function call(path, body) {
    const method = body ? 'POST' : 'GET';
    const response = await fetch(address + path, { method, headers, body: JSON.stringify(body) });
    assert.equal(response.status, 200, `${method} ${path}`);
    return response.headers.get('content-type').includes('json')
      ? response.json()
      : response.text();
  }

  const page = await call('/');
  const [, script] = /<script src="(\/app\/[^"]+)"/.exec(page);
  assert.match(await call(script), /auth\/login/);

  const login = { orgCode: 'DEMO', username: 'frontdesk', password: 'demo-pass' };
  const { token, user } = await call('/auth/login', login);
  headers.authorization = `Bearer ${token}`;
  const { items } = await call('/catalog');
  const bill = await call('/bills', {
    branchId: user.branchIds[0],
    patient: { name: 'आशा वर्मा', ageYears: 34, sex: 'F' },
    itemIds: items.filter(({ code }) => code === 'CBC').map(({ id }) => id),
    payments: [{ mode: 'cash', amount: 300_00 }],
  });
  assert.deepEqual([bill.net, bill.status], [300_00, 'settled']);
  assert.match(await call(`/bills/${bill.id}/receipt.pdf`), /^%PDF/);
}

async function check(name, ...source) {
  const prefix = join(scratch, name);
  run(scratch, 'npm', 'install', '--global', '--prefix', prefix, ...source);
  const pathlab = join(prefix, 'bin/pathlab');
  const server = spawn(pathlab, ['serve'], {
    cwd: prefix,
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopped = once(server, 'exit');
  try {
    const address = await addressOf(server);
    await makeBill(address);
    const admin = ['admin', '--server', address, '--lab', 'DEMO', '--user', 'owner'];
    for (const direction of ['export', 'import']) {
      const options = { cwd: prefix, env, input: 'demo-pass\n' };
      execFileSync(pathlab, [...admin, direction, 'prices', 'prices.xlsx'], options);
    }
    console.log(`Installed from ${name}: the web build, a bill, its receipt and an import work.`);
  } finally {
    server.kill();
    await stopped;
  }
}

try {
  const clone = join(scratch, 'clone');
  run('.', 'git', 'clone', '--quiet', '.', clone);
  run(clone, 'npm', 'pack', '--loglevel', 'warn', '--pack-destination', scratch);
  rmSync(clone, { recursive: true });
  const tarball = readdirSync(scratch).find((file) => file.endsWith('.tgz'));
  await check('tarball', join(scratch, tarball));
  await check('git', '--install-links', `git+${pathToFileURL('.')}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
