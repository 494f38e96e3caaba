import type { ApiRequest, LabApi, Sample } from '@pathlab/contract';
import {
  formatRupees,
  labDay,
  MANUAL_VOUCHER_KINDS,
  matchKey,
  MONEY_ACCOUNTS,
  parseRupees,
  type Paise,
} from '@pathlab/domain';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { addCommand, choice } from '../command';
import { asAdmin } from './connect';
import { chosenBranch } from './lookUp';

type Voucher = ApiRequest<'postVoucher'>['body'];

interface VoucherOptions extends Pick<Voucher, 'account' | 'narration' | 'reverse'> {
  amount: Paise;
  branch?: string;
  date?: string;
}

function rupees(typed: string): Paise {
  const amount = parseRupees(typed);
  if (!amount.ok) throw new InvalidArgumentError(amount.refusal.message);
  return amount.value;
}

const verifiedCodes = ({ tests }: Sample): Map<string, string> =>
  new Map(
    tests.flatMap((test) =>
      test.parameters
        .filter(({ result }) => result?.verifiedAt)
        .map(({ id, code }) => [id, `${test.code}/${code}`]),
    ),
  );

/** Each name is a test's code, or TEST/PARAMETER. */
const idsNamed = (verified: Map<string, string>, names: string[]): string[] =>
  names.flatMap((name) => {
    const named = [...verified].filter(([, code]) =>
      matchKey(`${code}/`).startsWith(matchKey(`${name}/`)),
    );
    if (named.length > 0) return named.map(([id]) => id);
    const choices = [...verified.values()].join(', ') || 'nothing';
    throw new Error(`${name} is not verified on this sample. Verified: ${choices}.`);
  });

async function reopen(
  api: LabApi,
  barcode: string,
  names: string[],
  reason: string,
): Promise<void> {
  const params = { id: (await api.lookUpSample({ query: { barcode } })).id };
  const sample = await api.getSample({ params });
  const before = verifiedCodes(sample);
  const parameterIds = names.length > 0 ? idsNamed(before, names) : undefined;
  const body = { version: sample.version, parameterIds, reason };
  const after = verifiedCodes(await api.reopenResults({ params, body }));
  const reopened = [...before].filter(([id]) => !after.has(id)).map(([, code]) => code);
  console.log(`Reopened for ${sample.patient.name}, ${sample.billNumber}: ${reopened.join(', ')}.`);
  console.log('Correct and verify in the app. The report then says "Amended".');
}

export function addRecordCommands(admin: Command): void {
  addCommand(
    admin,
    'voucher',
    'Post an expense, a move between cash and bank (contra), or an opening balance',
    'pathlab admin voucher expense --account cash --amount 1,200 --narration "Courier"',
    'pathlab admin voucher contra --account cash --amount 20000 --narration "Banked"',
  )
    .addArgument(new Argument('<kind>').choices(MANUAL_VOUCHER_KINDS))
    .addOption(
      choice(
        '--account <account>',
        'what pays the expense, what a contra leaves, or what holds the opening balance',
        MONEY_ACCOUNTS,
      ).makeOptionMandatory(),
    )
    .requiredOption('--amount <rupees>', 'such as 1250.50', rupees)
    .requiredOption('--narration <text>', 'what it is for')
    .option('--branch <code>', 'needed if you have several')
    .option('--date <YYYY-MM-DD>', 'today, unless given')
    .option('--reverse', 'undo a mistaken voucher that had these same details')
    .action((kind: Voucher['kind'], { branch, date, ...entry }: VoucherOptions) =>
      asAdmin(admin, async (api, me) => {
        const branchId = chosenBranch(me.branches, branch).id;
        const body = { ...entry, kind, branchId, date: date ?? labDay(me.serverTime) };
        const { voucherNo } = await api.postVoucher({ body });
        console.log(`Posted ${formatRupees(entry.amount)} on ${body.date} as ${voucherNo}.`);
      }),
    );

  addCommand(
    admin,
    'reopen <barcode> [results...]',
    "Unlock a tube's verified results, signed in as a pathologist: all, or each TEST or TEST/PARAMETER named",
    'pathlab admin reopen 7123450019 CBC/HB --user meera --reason "Typing mistake"',
  )
    .requiredOption('--reason <text>', "kept in the result's history")
    .action((barcode: string, names: string[], { reason }: { reason: string }) =>
      asAdmin(admin, (api) => reopen(api, barcode, names, reason)),
    );
}
