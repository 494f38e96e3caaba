import { formatRupees, usableAdvance, type Paise } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Card, HeroFigure, SwitchRow, Text } from '@/components';
import { PaymentForm } from '@/components/payments/PaymentForm';
import type { FormStatus } from '@/services';
import type { NewBill, Settlement } from './newBill';

interface Props {
  bill: NewBill;
  net: Paise;
  advanceHeld: Paise;
  settlement: Settlement;
  errors: FormStatus['errors'];
  onChange: (change: Partial<NewBill>) => void;
}

export function PaymentStep(props: Props): ReactElement {
  const { bill, net, advanceHeld, settlement, errors, onChange } = props;
  const { toPay, lines } = settlement;
  const usable = usableAdvance(advanceHeld, net);
  return (
    <>
      {usable > 0 && (
        <Card rows>
          <SwitchRow
            label={`Use ${formatRupees(usable)} advance`}
            hint={`${(bill.client ?? bill.known)?.name} has ${formatRupees(advanceHeld)} with this branch.`}
            value={bill.useAdvance}
            onChange={(useAdvance) => onChange({ useAdvance })}
          />
        </Card>
      )}
      {toPay > 0 && (
        <PaymentForm
          collecting
          noneLabel="Later"
          lines={lines}
          target={toPay}
          path="payments"
          errors={errors}
          onChange={(typed) => onChange({ lines: typed })}
        />
      )}
      {!lines?.length && (
        <>
          <HeroFigure label="To collect" value={formatRupees(toPay)} testID="to-collect" />
          <Text color="secondary">{explain(settlement)}</Text>
        </>
      )}
    </>
  );
}

function explain({ toPay, lines }: Settlement): string {
  if (toPay === 0) return 'There is nothing to pay. The bill will be settled.';
  return lines
    ? 'Nothing is taken now. Add the payment from the bill when it comes.'
    : 'Choose how it is paid, or Later to leave it due.';
}
