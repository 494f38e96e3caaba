import type { Command } from 'commander';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { billPatient } from '../testing/billing';
import { fillSample, verifySample } from '../testing/results';
import { serverAddress } from './admin/connect';
import { buildProgram } from './program';
import { pathlab } from './testing/processes';

const family = (command: Command): Command[] => [command, ...command.commands.flatMap(family)];

it('gives every command an example, and none a password option or argument', () => {
  for (const command of family(buildProgram())) {
    let help = '';
    command.configureOutput({ writeOut: (text) => (help += text) }).outputHelp();
    expect(help).toMatch(new RegExp(`Example:[^]*${command.name()}`));
    const inputs = [...command.options, ...command.registeredArguments];
    expect(inputs.map((input) => input.name()).join()).not.toMatch(/pass/i);
  }
});

it('speaks plain HTTP only to this machine', () => {
  for (const address of ['http://127.0.0.1:4000', 'http://[::1]', 'https://lab.example.com/api']) {
    expect(serverAddress(`${address}/`)).toBe(address);
  }
  for (const address of ['http://lab.example.com', 'http://127.0.0.1@lab.example.com']) {
    expect(() => serverAddress(address)).toThrow('unencrypted');
  }
  expect(() => serverAddress('lab.example.com')).toThrow('must start with https://');
});

describe('pathlab admin', () => {
  const folder = mkdtempSync(join(tmpdir(), 'pathlab-admin-'));
  let server: TestServer;
  let env: Record<string, string>;

  beforeAll(async () => {
    server = await startTestServer();
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    env = { PATHLAB_URL: url, PATHLAB_LAB: 'DEMO', PATHLAB_USER: 'allroles' };
    for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
    vi.stubEnv('PATHLAB_PASSWORD', 'demo-pass');
  });
  afterAll(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  /** Runs the command in this process, and gives what it printed. */
  async function admin(words: string, ...more: string[]) {
    const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    try {
      await buildProgram().parseAsync(['admin', ...words.split(' '), ...more], { from: 'user' });
      return log.mock.calls.join('\n');
    } finally {
      log.mockRestore();
    }
  }

  it('reads both passwords from standard input, and leaves no session behind', async () => {
    const add = 'admin user add kiran --name Kiran --roles frontdesk,technician --branches st';
    const printed = await pathlab(add, env, 'demo-pass\r\na long secret\r\n');
    expect(printed).toMatch(/kiran +Kiran +frontdesk,technician +ST/);
    expect(await server.sql(`select from sessions where device = 'desktop'`)).toEqual([]);
    await server.signIn('kiran', { password: 'a long secret' });
  });

  it('changes logins, branches and the lab', async () => {
    expect(await admin('branch add nr --name North')).toMatch(/NR +North +yes/);
    expect(await admin('user set accounts --branches MN,NR')).toMatch(/accounts +MN,NR/);
    expect(await admin('user deactivate accounts')).toMatch(/no$/);
    expect(await admin('lab set --upi-id', '')).toMatch(/^UPI ID$/m);
    await expect(admin('user set accounts --branches XX')).rejects.toThrow('MN, ST, NR');
    await expect(admin('user set accounts --roles doctor')).rejects.toThrow('A role is one of');
    await expect(admin('user list --user frontdesk')).rejects.toThrow('does not allow');
  });

  it('exports without overwriting, and saves a removal only with --yes', async () => {
    const [book, file] = [join(folder, 'ranges.xlsx'), join(folder, 'tsh.csv')];
    await admin('export ranges', book);
    await expect(admin('export ranges', book)).rejects.toThrow('--overwrite');
    writeFileSync(file, 'test,parameter,low,high\nTSH,TSH,0.5,5');
    await expect(admin('import ranges', file)).rejects.toThrow('add --yes');
    expect(await admin('import ranges --dry-run', file)).toContain('+ TSH / TSH  low "0.5"');
    expect(await admin('import ranges', book)).toContain('0 added, 0 changed, 0 removed');
    expect(await admin('import ranges --yes', file)).toContain('1 added');
    expect(await admin('review --all')).toContain('Waiting for review: none.');
  });

  it('posts a voucher in rupees', async () => {
    const voucher = 'voucher opening --account cash --amount 1,200.50 --narration Float';
    await expect(admin(voucher)).rejects.toThrow('Name a branch');
    expect(await admin(voucher, '--branch', 'mn')).toContain('₹1,200.50 on 2027-01-06');
    const { api, branchId } = await server.signIn('owner');
    const query = { branchId, from: '2027-01-06', to: '2027-01-06' };
    expect((await api.getBook({ params: { book: 'cash' }, query })).closing).toBe(1200_50);
  });

  it('reopens only the results that are named', async () => {
    const doctor = await server.signIn('allroles');
    const { id, barcode } = (await billPatient(doctor, ['TSH', 'HBSAG'])).samples[0]!;
    await verifySample(doctor, await fillSample(doctor, { id }));
    expect(await admin(`reopen ${barcode} tsh --reason Mistyped`)).toContain(': TSH/TSH.');
    await expect(admin(`reopen ${barcode} tsh --reason Again`)).rejects.toThrow(
      'Verified: HBSAG/HBSAG.',
    );
  });
});
