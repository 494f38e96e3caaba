import type { Bill } from '@pathlab/contract';
import {
  describePatient,
  discountLabel,
  formatInstant,
  formatRupees,
  paise,
  paymentReference,
  paymentTitle,
  plainRupees,
  type Paise,
} from '@pathlab/domain';
import { toCurrency } from 'to-words/en-IN';
import type { Fact, ReceiptView } from '../pdf/views';

const printed = (amount: Paise): string => formatRupees(amount, 'always');

/** A transfer's bill number gets a line of its own, or it would break at one of its slashes. */
function printedTitle(payment: Bill['payments'][number]): string {
  const other = payment.otherBillNumber;
  return other ? paymentTitle(payment).replace(` ${other}`, `\n${other}`) : paymentTitle(payment);
}

function totalsOf(bill: Bill): ReceiptView['totals'] {
  const line = (label: string, amount: Paise, strong = false): ReceiptView['totals'][number] => ({
    label,
    amount: printed(amount),
    strong,
  });
  const discounted = [
    line('Gross', bill.gross),
    line(discountLabel(bill.discountRule), paise(-bill.discount)),
  ];
  return [
    ...(bill.discount > 0 ? discounted : []),
    line(bill.cancelledAt ? 'Net, after cancelling' : 'Net', bill.net, true),
    line('Paid', bill.paid),
    bill.advance > 0 ? line('Advance', bill.advance, true) : line('Due', bill.due, true),
  ];
}

function notesOf({ paid, cancelledAt }: Bill): Fact[] {
  const notes: Fact[] = [['Paid, in words', paid > 0 ? toCurrency(plainRupees(paid)) : 'Nil']];
  if (cancelledAt) {
    notes.push(['Cancelled', `${formatInstant(cancelledAt)}. The tests above are not charged.`]);
  }
  return notes;
}

export function receiptContent(bill: Bill): Omit<ReceiptView, 'kind' | 'stationery'> {
  const client: Fact[] = bill.clientName ? [['Billed to', bill.clientName]] : [];
  const times = [bill, ...bill.payments, ...bill.changes].map((it) =>
    'at' in it ? it.at : it.createdAt,
  );
  return {
    heading: {
      title: 'Bill and receipt',
      datedAt: times.sort().at(-1) ?? bill.createdAt,
      notices: bill.cancelledAt ? ['Cancelled'] : [],
      watermark: bill.cancelledAt && 'CANCELLED',
      identity: [
        [
          ['Patient', bill.patient.name],
          ['Age, sex', describePatient(bill.patient, bill.day)],
          ['Referred by', bill.referrer],
          ...client,
        ],
        [
          ['Bill', bill.number],
          ['Date', formatInstant(bill.createdAt)],
          ['Billed by', bill.createdByName],
        ],
      ],
    },
    items: bill.items.map(({ name, price }) => ({ name, price: printed(price) })),
    totals: totalsOf(bill),
    payments: bill.payments.map((payment) => ({
      at: formatInstant(payment.at),
      what: printedTitle(payment),
      reference: paymentReference(payment),
      takenBy: payment.userName,
      amount: printed(payment.amount),
    })),
    notes: notesOf(bill),
  };
}
