import { MAX_RESULT_LENGTH, WORK_QUEUES } from '@pathlab/domain';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  freeText,
  id,
  idParams,
  instant,
  LIMITS,
  line,
  page,
  pageQuery,
  requiredLine,
  searchText,
  version,
  writeBody,
} from './fields';
import { earlierValue, sample, worklistItem } from './samples';

const perSample = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).max(LIMITS.valuesPerSave, `Send at most ${LIMITS.valuesPerSave} at a time.`);

const scannedCode = requiredLine(LIMITS.noteLength, 'Enter the sample ID.');
const parameterIds = perSample(id).optional();

export const resultEndpoints = {
  getWorklist: {
    method: 'GET',
    path: '/samples',
    summary: 'Samples to enter or to verify: critical first, then the oldest',
    access: ['enterResults'],
    query: z.object({ branchId: id, queue: z.enum(WORK_QUEUES), q: searchText, ...pageQuery }),
    reply: page(worklistItem).extend({
      /** The whole branch's, whatever the search. Counting stops at LIMITS.queueCount. */
      counts: z.record(z.enum(WORK_QUEUES), z.int()),
    }),
  },
  lookUpSample: {
    method: 'GET',
    path: '/samples/lookup',
    summary: 'Find a sample by its barcode or linked label. The front desk gets only the two ids',
    access: ['enterResults', 'editBills'],
    query: z.object({ barcode: scannedCode }),
    reply: z.union([sample, sample.pick({ id: true, billId: true })]),
  },
  getSample: {
    method: 'GET',
    path: '/samples/:id',
    summary: 'A sample with its patient, tests, ranges, results and previous values',
    access: ['enterResults'],
    params: idParams,
    reply: sample,
  },
  saveResults: {
    method: 'PUT',
    path: '/samples/:id/results',
    summary: 'Save values and comments. What is left out stays, and a blank value is cleared',
    access: ['enterResults'],
    params: idParams,
    body: writeBody({
      version,
      values: perSample(
        z.object({
          parameterId: id,
          value: freeText(MAX_RESULT_LENGTH),
          reason: line(LIMITS.noteLength).optional(),
          markedAbnormal: z.boolean().optional(),
        }),
      ),
      comments: perSample(
        z.object({ testId: id, comment: freeText(LIMITS.commentLength) }),
      ).optional(),
    }),
    reply: sample,
  },
  verifyResults: {
    method: 'POST',
    path: '/samples/:id/verify',
    summary: 'Verify and lock results: those named, or else all that are filled',
    access: ['verifyResults'],
    params: idParams,
    body: writeBody({ version, parameterIds }),
    reply: sample,
  },
  correctCollectionTime: {
    method: 'PATCH',
    path: '/samples/:id',
    summary: 'Correct when a sample was collected',
    access: ['enterResults'],
    params: idParams,
    body: writeBody({ version, collectedAt: instant }),
    reply: sample,
  },
  linkLabel: {
    method: 'PUT',
    path: '/samples/:id/label',
    summary:
      'Link a pre-printed label to a tube, or unlink it with null. Its own barcode always finds it',
    access: ['enterResults', 'editBills'],
    params: idParams,
    body: writeBody({ label: scannedCode.nullable() }),
    reply: z.object({ id, label: z.string().nullable() }),
  },
  listResultHistory: {
    method: 'GET',
    path: '/samples/:id/history',
    summary: "A sample's earlier values, or one parameter's, the latest change first",
    access: ['enterResults'],
    params: idParams,
    query: z.object({ parameterId: id.optional(), ...pageQuery }),
    reply: page(earlierValue),
  },
  reopenResults: {
    method: 'POST',
    path: '/desktop/samples/:id/reopen',
    summary: 'Unlock verified results: those named, or else all. The report then says "Amended"',
    access: ['verifyResults'],
    params: idParams,
    body: writeBody({
      version,
      parameterIds,
      reason: requiredLine(LIMITS.noteLength, 'Give the reason for reopening.'),
    }),
    reply: sample,
  },
} as const satisfies EndpointTable;
