import {
  MASTER_KINDS,
  type ApiRequest,
  type CallOptions,
  type EndpointName,
  type LabApi,
} from '@pathlab/contract';
import { BOOKS, shiftDay, WORK_QUEUES } from '@pathlab/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DEMO_PASSWORD } from '../demo/labs';
import { normalValues } from '../demo/normalValues';
import type { Scene } from './scene';

/** After one of these the caller's sessions may be gone. */
export const SESSION_ENDERS: EndpointName[] = ['logout', 'changePassword'];

const nothing = async () => ({});
const emptyBody = async () => ({ body: {} });
const login = async () => ({
  body: { orgCode: 'DEMO', username: 'owner', password: DEMO_PASSWORD },
});
const cash = (amount: number) => [{ mode: 'cash' as const, amount }];
const pastId = async (s: Scene) => ({ params: { id: (await s.pastBill()).id } });
const pastReport = async (s: Scene) => ({ params: { billId: (await s.pastBill()).id } });
const pastSample = async (s: Scene) => ({ params: { id: (await s.pastBill()).sampleId } });
const supplierId = async (s: Scene) => ({ params: { id: (await s.supplier()).id } });

/** A write to a record at its present version. */
const change = <const Body>({ id, version }: { id: string; version: number }, body: Body) => ({
  params: { id },
  body: { version, ...body },
});

export async function period(s: Scene, days = 1) {
  const { day: to } = await s.pastBill();
  return { branchId: s.branchId, from: shiftDay(to, 1 - days), to };
}
const aDay = async (s: Scene) => ({ query: await period(s) });
const aMonth = async (s: Scene) => ({ query: await period(s, 30) });

async function image() {
  const create = { width: 1200, height: 200, channels: 3, background: '#2451c7' } as const;
  return { file: (await sharp({ create }).png().toBuffer()).toString('base64') };
}

/**
 * A request that succeeds, for every endpoint, about the scene's branch. The access walk, the
 * malformed-input test and the benchmark all start from these.
 */
export const exampleCalls: { [Name in EndpointName]: (s: Scene) => Promise<ApiRequest<Name>> } = {
  health: nothing,
  login,
  desktopLogin: login,
  getProfile: nothing,
  logout: emptyBody,
  changePassword: async () => ({
    body: { currentPassword: DEMO_PASSWORD, newPassword: DEMO_PASSWORD },
  }),
  async getWrite(s) {
    const writeKey = randomUUID();
    await s.api.linkLabel(await exampleCalls.linkLabel(s), { writeKey });
    return { params: { key: writeKey } };
  },

  listClients: nothing,
  getCatalog: async ({ branchId }) => ({ query: { branchId } }),
  listPatients: async (s) => ({ query: { q: (await s.pastBill()).patientName } }),
  getPatient: async (s) => ({ params: { id: (await s.pastBill()).patientId }, query: {} }),
  correctPatient: async (s) =>
    change((await s.bill()).patient, { name: s.invented.patient().name }),

  listBills: async (s) => ({
    query: { branchId: s.branchId, q: (await s.pastBill()).patientName },
  }),
  getBill: pastId,
  createBill: async (s) => ({
    body: {
      branchId: s.branchId,
      patient: s.invented.patient(),
      itemIds: await s.itemIds('CBC', 'LIPID', 'TSH'),
      discount: { kind: 'amount', value: 50_00 },
      payments: cash(1200_00),
    },
  }),
  editBill: async (s) =>
    change(await s.bill(300_00), {
      itemIds: await s.itemIds('URINE'),
      surplus: { action: 'refund', refunds: cash(100_00) },
    }),
  cancelBill: async (s) => change(await s.bill(), { reason: 'Left before the draw' }),
  addPayments: async (s) => {
    const payments = [{ mode: 'upi' as const, amount: 300_00, ref: s.invented.digits(12) }];
    return change(await s.bill(), { payments });
  },
  async applyAdvance(s) {
    const { patientId } = await s.bill(500_00);
    return change(await s.bill(0, patientId), { amount: 200_00 });
  },
  refundAdvance: async (s) => change(await s.bill(500_00), { refunds: cash(200_00) }),
  async correctPayment(s) {
    const bill = await s.bill(300_00);
    return change(bill, {
      paymentId: bill.payments[0]!.id,
      reason: 'Miscounted',
      payments: cash(200_00),
    });
  },
  getAdvance: async (s) => ({
    query: { branchId: s.branchId, payerId: (await s.pastBill()).patientId },
  }),
  getCollections: aDay,

  getWorklist: async ({ branchId, invented }) => ({
    query: { branchId, queue: invented.oneOf(WORK_QUEUES) },
  }),
  lookUpSample: async (s) => ({ query: { barcode: (await s.pastBill()).barcode } }),
  getSample: pastSample,
  listResultHistory: async (s) => ({ ...(await pastSample(s)), query: {} }),
  async saveResults(s) {
    const sample = await s.sample('blank');
    return change(sample, { values: normalValues(sample) });
  },
  verifyResults: async (s) => change(await s.sample('filled'), {}),
  async correctCollectionTime(s) {
    const sample = await s.sample('blank');
    return change(sample, {
      collectedAt: new Date(Date.parse(sample.collectedAt) - 60_000).toISOString(),
    });
  },
  linkLabel: async (s) => ({
    params: { id: (await s.bill()).samples[0]!.id },
    body: { label: s.uniqueName() },
  }),
  reopenResults: async (s) => change(await s.sample('verified'), { reason: 'Repeat run' }),

  listReports: aMonth,
  listPendingReports: aMonth,
  getReport: pastReport,
  addReportEvent: async (s) => ({
    ...(await pastReport(s)),
    body: { kind: 'shared', letterhead: true, confirm: ['money_due'] },
  }),
  getReportPdf: async (s) => ({ ...(await pastReport(s)), query: { letterhead: 'true' } }),
  getReceiptPdf: pastId,
  getLetterhead: nothing,

  getDashboard: aDay,
  listPeriodPatients: aMonth,
  listPeriodTests: aMonth,
  getMis: async (s) => ({
    query: { branchId: s.branchId, month: (await s.pastBill()).day.slice(0, 7) },
  }),
  getBook: async (s) => ({ params: { book: s.invented.oneOf(BOOKS) }, ...(await aMonth(s)) }),
  listAccounts: nothing,
  getSettlement: async (s) => ({
    query: {
      ...(await period(s, 30)),
      status: s.invented.oneOf(['settled', 'unsettled'] as const),
    },
  }),
  postVoucher: async ({ branchId, today: date }) => ({
    body: { branchId, date, kind: 'expense', account: 'cash', amount: 80_00, narration: 'Tea' },
  }),

  listSuppliers: async () => ({ query: {} }),
  getSupplier: supplierId,
  getSupplierLedger: async (s) => ({ ...(await supplierId(s)), query: {} }),
  createSupplier: async (s) => ({
    body: { kind: 'supplier', name: s.uniqueName(), openingBalance: 100 },
  }),
  editSupplier: async (s) => change(await s.supplier(), { name: s.uniqueName() }),
  addSupplierTransaction: async (s) => ({
    ...(await supplierId(s)),
    body: { branchId: s.branchId, kind: 'payment', mode: 'cash', amount: 700_00, date: s.today },
  }),
  async reverseSupplierTransaction(s) {
    const { id, transactions } = await s.supplier();
    return {
      params: { id, transactionId: transactions[0]!.id },
      body: { reason: 'Entered twice' },
    };
  },

  getLabSettings: nothing,
  changeLabSettings: async (s) => ({ body: { phone: s.invented.digits(10) } }),
  setLetterhead: async () => ({ body: await image() }),
  listAllBranches: nothing,
  addBranch: async (s) => ({ body: { code: s.unusedBranchCode(), name: s.uniqueName() } }),
  changeBranch: async (s) => ({ params: { id: s.branchId }, body: { address: s.uniqueName() } }),
  listUsers: nothing,
  addUser: async (s) => ({ body: s.userDetails() }),
  changeUser: async (s) => ({ params: { id: (await s.user()).id }, body: { active: false } }),
  resetPassword: async (s) => ({
    params: { id: (await s.user()).id },
    body: { password: 'another one' },
  }),
  setSignature: async (s) => ({ params: { id: (await s.user()).id }, body: await image() }),
  importMasters: async (s) => ({
    params: { kind: 'prices' },
    body: { file: btoa(`code,price\nESR,${100 + s.invented.below(100)}\n`) },
  }),
  exportMasters: async (s) => ({ params: { kind: s.invented.oneOf(MASTER_KINDS) }, query: {} }),
  addStarterCatalog: emptyBody,
  listUnreviewedTests: nothing,
  markRangesReviewed: async () => ({ body: { codes: ['CBC'] } }),
};

/** Calls an endpoint whose name is known only at run time. */
export const callByName = (
  api: LabApi,
  name: EndpointName,
  request: unknown,
  writeKey?: string,
): Promise<unknown> =>
  (api[name] as (request: unknown, options: CallOptions) => Promise<unknown>)(request, {
    writeKey,
  });
