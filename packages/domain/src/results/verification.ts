import { accept, refuse, type Outcome } from '../outcome';
import {
  evaluateSample,
  isVerified,
  type Evaluation,
  type Worksheet,
  type WorksheetParameter,
  type WorksheetTest,
} from './worksheet';

type Placed = [test: WorksheetTest, parameter: WorksheetParameter];

const placedParameters = ({ tests }: Worksheet): Placed[] =>
  tests.flatMap((test) => test.parameters.map((parameter): Placed => [test, parameter]));

const inputsOf = ([test, { inputs }]: Placed): WorksheetParameter[] =>
  test.parameters.filter(({ code }) => inputs.includes(code));

const noticeOn = ([test, { differential }]: Placed, { notices }: Evaluation): string | undefined =>
  differential ? notices.get(test.id) : undefined;

/** The parameters named, or else all that pass `byDefault`. */
function choose(
  sheet: Worksheet,
  ids: readonly string[] | undefined,
  byDefault: (parameter: WorksheetParameter) => boolean,
): Outcome<Placed[]> {
  const all = placedParameters(sheet);
  if (!ids) return accept(all.filter(([, parameter]) => byDefault(parameter)));
  const chosen = all.filter(([, { id }]) => ids.includes(id));
  return chosen.length === new Set(ids).size
    ? accept(chosen)
    : refuse('parameter_unknown', 'That parameter is not on this sample.', 'parameterIds');
}

/** The filled, unverified parameters that nothing holds back. */
export function verifiableIds(sheet: Worksheet, evaluation: Evaluation): string[] {
  const held = (placed: Placed): boolean =>
    [placed[1], ...inputsOf(placed)].some(
      (it) => !isVerified(it) && noticeOn([placed[0], it], evaluation),
    );
  return placedParameters(sheet)
    .filter(([, it]) => !isVerified(it) && evaluation.rows.get(it.id)?.reading)
    .filter((placed) => !held(placed))
    .map(([, { id }]) => id);
}

/** The ids to verify now. By default, all that are filled. */
export function planVerification(sheet: Worksheet, ids?: readonly string[]): Outcome<string[]> {
  const chosen = choose(sheet, ids, ({ result }) => result !== null);
  if (!chosen.ok) return chosen;
  const open = chosen.value.filter(([, parameter]) => !isVerified(parameter));
  if (open.length === 0) return refuse('nothing_to_verify', 'No result is waiting to be verified.');

  const evaluation = evaluateSample(sheet);
  const openIds = open.map(([, { id }]) => id);
  for (const placed of open) {
    const { name, result } = placed[1];
    if (!result) return refuse('result_missing', `${name} has no result yet.`, 'parameterIds');
    const notice = noticeOn(placed, evaluation);
    if (notice) return refuse('differential_total', notice);
    const input = inputsOf(placed).find((it) => !isVerified(it) && !openIds.includes(it.id));
    if (input) {
      return refuse(
        'inputs_unverified',
        `Verify ${input.name} with or before ${name}.`,
        'parameterIds',
      );
    }
  }
  return accept(openIds);
}

/** The ids to reopen, with whatever was calculated from them. By default, all that are verified. */
export function planReopening(sheet: Worksheet, ids?: readonly string[]): Outcome<string[]> {
  const chosen = choose(sheet, ids, isVerified);
  if (!chosen.ok) return chosen;
  const named = chosen.value.map(([, parameter]) => parameter).filter(isVerified);
  if (named.length === 0) return refuse('nothing_to_reopen', 'No verified result was chosen.');
  return accept(
    placedParameters(sheet)
      .filter((placed) => [placed[1], ...inputsOf(placed)].some((it) => named.includes(it)))
      .filter(([, parameter]) => isVerified(parameter))
      .map(([, { id }]) => id),
  );
}

/** A comment is printed with its test, so it locks with the first verified result. */
export const isCommentLocked = ({ parameters }: WorksheetTest): boolean =>
  parameters.some(isVerified);
