import { SEXES } from '@pathlab/domain';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { day, forwardRange, id, money, page, pageQuery } from './fields';

/** One branch over some days, both ends included. */
export const branchPeriod = { branchId: id, from: day, to: day };

const periodPage = z.object({ ...branchPeriod, ...pageQuery }).check(forwardRange);
const moneyIfAllowed = money.optional();

const dashboard = z.object({
  patients: z.int(),
  bills: z.int(),
  testsBilled: z.int(),
  reportsPending: z.int(),
  billed: moneyIfAllowed,
  cash: moneyIfAllowed,
  online: moneyIfAllowed,
  due: moneyIfAllowed,
  /** Only the days that have bills, in order. */
  days: z.array(z.object({ day, bills: z.int(), billed: moneyIfAllowed })),
});
export type Dashboard = z.output<typeof dashboard>;

const visit = z.object({
  billId: id,
  billNumber: z.string(),
  day,
  patient: z.object({ id, name: z.string(), birthDate: day, sex: z.enum(SEXES) }),
});
export type PeriodVisit = z.output<typeof visit>;

export const dashboardEndpoints = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "A branch's figures for a period. Money is left out for roles that may not see bills",
    access: 'signedIn',
    query: z.object(branchPeriod).check(forwardRange),
    reply: dashboard,
  },
  listPeriodPatients: {
    method: 'GET',
    path: '/dashboard/patients',
    summary: 'Each patient billed in a period, once, with their last bill in it; newest first',
    access: 'signedIn',
    query: periodPage,
    reply: page(visit),
  },
  listPeriodTests: {
    method: 'GET',
    path: '/dashboard/tests',
    summary: "Each bill's tests in a period, with panels and packages opened; newest first",
    access: 'signedIn',
    query: periodPage,
    reply: page(visit.extend({ tests: z.array(z.string()) })),
  },
} as const satisfies EndpointTable;
