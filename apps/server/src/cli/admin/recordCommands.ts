import type { ApiRequest } from '@pathlab/contract';
import {
  formatRupees,
  labDay,
  MANUAL_VOUCHER_KINDS,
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
}
