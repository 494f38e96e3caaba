import { REPORT_STAGES } from '@pathlab/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { billPatient } from '../testing/billing';
import { readAllPages } from '../testing/pages';
import { verifiedBill } from '../testing/reports';
import { enterResults, fillSample } from '../testing/results';
import { startTestServer } from '../testing/testServer';

let server, staff, shared;
const named = (name, phone?) => ({ patient: { name, phone, ageYears: 40, sex: 'M' } });

// One bill at each stage, its patient named for it: two on the 6th and three on the 7th.
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.signIn('allroles');
  await billPatient(staff, ['CBC', 'TSH'], named('pending', '9876543210'));
  const partial = await billPatient(staff, ['CBC'], named('partial'));
  await enterResults(staff, partial.samples[0], { HB: '14' });
  server.setClock('2027-01-07T02:00:00Z');
  await fillSample(staff, (await billPatient(staff, ['TSH'], named('complete'))).samples[0]);
  await verifiedBill(staff, 'TSH', {}, named('verified'));
  shared = await verifiedBill(staff, 'TSH', {}, named('shared'));
  const body = { kind: 'downloaded', letterhead: false };
  await staff.api.addReportEvent({ params: { billId: shared.id }, body });

  const { id, version } = await billPatient(staff, ['CBC'], named('cancelled'));
  await staff.api.cancelBill({ params: { id }, body: { version, reason: 'Left' } });
  await billPatient(staff, ['CBC'], { ...named('elsewhere'), branchId: staff.user.branchIds[1] });
});
afterAll(() => server.close());

const list = (query = {}, user = staff, name = 'listReports') =>
  readAllPages((cursor) =>
    user.api[name]({ query: { branchId: staff.branchId, limit: 2, cursor, ...query } }),
  );
const names = async (...args) => (await list(...args)).map(({ patient }) => patient.name);

test("a branch's reports page newest first, without cancelled bills", async () => {
  const reports = await list();
  expect(reports.map(({ stage }) => stage)).toEqual(REPORT_STAGES.toReversed());
  expect(reports.at(-1)).toMatchObject({ day: '2027-01-06', itemNames: { length: 2 } });
});

test.each(REPORT_STAGES)('the %s filter finds the reports that wear that badge', async (stage) => {
  expect(await names({ stage })).toEqual([stage]);
});

test('search takes a name, a phone or a bill number, and combines with the filters', async () => {
  expect(await names({ q: 'PARTI' })).toEqual(['partial']);
  expect(await names({ q: '+91 98765 43210' })).toEqual(['pending']);
  expect(await names({ q: shared.number })).toEqual(['shared']);
  expect(await names({ q: shared.number, stage: 'verified' })).toEqual([]);
  expect(await names({ to: '2027-01-06' })).toEqual(['partial', 'pending']);
});

test("the pending list equals the dashboard's tile, and accounts is told no stage", async () => {
  const period = { from: '2027-01-06', to: '2027-01-07' };
  const accounts = await server.signIn('accounts');
  const tile = await accounts.api.getDashboard({ query: { branchId: staff.branchId, ...period } });
  const seen = await list(period, accounts, 'listPendingReports');
  expect(seen).toHaveLength(tile.reportsPending);
  for (const item of seen) expect(item).not.toHaveProperty('stage');
  expect((await list(period, staff, 'listPendingReports')).map(({ stage }) => stage)).toEqual([
    'complete',
    'partial',
    'pending',
  ]);
  await expect(list({}, accounts)).rejects.toMatchObject({ status: 403 });
});

test("another branch's lists are forbidden", async () => {
  const desk = await server.signIn('frontdesk');
  const query = { branchId: staff.user.branchIds[1], from: '2027-01-06', to: '2027-01-07' };
  for (const name of ['listReports', 'listPendingReports']) {
    await expect(list(query, desk, name)).rejects.toMatchObject({ status: 403 });
  }
});
