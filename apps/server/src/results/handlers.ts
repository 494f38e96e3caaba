import type { resultEndpoints } from '@pathlab/contract';
import type { Handlers } from '../http/handler';
import { listResultHistory } from './history';
import { evaluated, openSample } from './openSample';
import { saveResults } from './saveResults';
import { correctCollectionTime, linkLabel, lookUpSample } from './tubes';
import { reopenResults, verifyResults } from './verification';
import { getWorklist } from './worklist';

export const resultHandlers: Pick<Handlers, keyof typeof resultEndpoints> = {
  getWorklist,
  lookUpSample,
  getSample: async (ctx, { params }) => evaluated(ctx, await openSample(ctx, params.id)),
  saveResults,
  verifyResults,
  correctCollectionTime,
  linkLabel,
  listResultHistory,
  reopenResults,
};
