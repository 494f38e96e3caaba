import type { ApiRequest, Sample, SampleParameter, SampleTest } from '@pathlab/contract';
import { evaluateSample, type Entry, type Evaluation, type Refusal } from '@pathlab/domain';

/** Only what differs from the saved sample. */
export interface ResultsDraft {
  /** The sample's version when the user began to type. */
  version: number;
  /** By parameter id. */
  entries: Record<string, Entry>;
  /** By test id. */
  comments: Record<string, string>;
}

export const emptyDraft = (version: number): ResultsDraft => ({
  version,
  entries: {},
  comments: {},
});

export const holdsInput = ({ entries, comments }: ResultsDraft): boolean =>
  Object.keys({ ...entries, ...comments }).length > 0;

export const parametersOf = ({ tests }: Sample): SampleParameter[] =>
  tests.flatMap(({ parameters }) => parameters);

const complete = (entry?: Entry | null): Required<Entry> => ({
  value: entry?.value ?? '',
  reason: entry?.reason ?? '',
  markedAbnormal: entry?.markedAbnormal ?? false,
});

export const sameEntry = (a?: Entry | null, b?: Entry | null): boolean =>
  JSON.stringify(complete(a)) === JSON.stringify(complete(b));

/** What a parameter's field holds: the user's input, or else the saved result. */
export const entryOf = ({ entries }: ResultsDraft, parameter: SampleParameter): Required<Entry> =>
  complete(entries[parameter.id] ?? parameter.result);

/** Typing a value back to what is saved leaves nothing to save. */
export function withEntry(
  draft: ResultsDraft,
  parameter: SampleParameter,
  entry: Entry,
): ResultsDraft {
  const entries = { ...draft.entries, [parameter.id]: complete(entry) };
  if (sameEntry(entry, parameter.result)) delete entries[parameter.id];
  return { ...draft, entries };
}

export function withComment(draft: ResultsDraft, test: SampleTest, comment: string): ResultsDraft {
  const comments = { ...draft.comments, [test.id]: comment };
  if (comment === test.comment) delete comments[test.id];
  return { ...draft, comments };
}

const evaluations = new WeakMap<object, { sample: Sample; evaluation: Evaluation }>();

/** Every row asks for this on each keystroke, so it is worked out once and shared. */
export function evaluationOf(sample: Sample, { entries }: ResultsDraft): Evaluation {
  const known = evaluations.get(entries);
  if (known?.sample === sample) return known.evaluation;
  const evaluation = evaluateSample(sample, entries);
  evaluations.set(entries, { sample, evaluation });
  return evaluation;
}

export const toRequestBody = (draft: ResultsDraft): ApiRequest<'saveResults'>['body'] => ({
  version: draft.version,
  values: Object.entries(draft.entries).map(([parameterId, entry]) => ({ parameterId, ...entry })),
  comments: Object.entries(draft.comments).map(([testId, comment]) => ({ testId, comment })),
});

/** Where a parameter's value is in the request, which is how a refusal names it. */
export const valuePath = ({ entries }: ResultsDraft, parameterId: string): string =>
  `values.${Object.keys(entries).indexOf(parameterId)}.value`;

export const commentPath = ({ comments }: ResultsDraft, testId: string): string =>
  `comments.${Object.keys(comments).indexOf(testId)}.comment`;

/** What the server would refuse, in the order of the form. */
export function refusalsOf(
  sample: Sample,
  draft: ResultsDraft,
): (Refusal & { parameterId: string })[] {
  return [...evaluationOf(sample, draft).rows.values()].flatMap(({ parameter, refusal }) =>
    refusal
      ? {
          code: refusal.code,
          message: `${parameter.name}: ${refusal.message}`,
          field: valuePath(draft, parameter.id),
          parameterId: parameter.id,
        }
      : [],
  );
}
