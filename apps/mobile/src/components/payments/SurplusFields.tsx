import type { Bill } from '@pathlab/contract';
import { billBalance, formatRupees, type Paise } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceCard, Column, FieldError, SectionLabel, useRevealed } from '@/components';
import type { FormStatus } from '@/services';
import { PaymentForm } from './PaymentForm';
import { describeHeld, SURPLUS_REFUNDS, type TypedSurplus } from './surplus';

interface Props {
  bill: Bill;
  /** The bill's total once this is saved. */
  net: Paise;
  value: TypedSurplus;
  errors: FormStatus['errors'];
  onChange: (change: Partial<TypedSurplus>) => void;
}

/** Refund or Keep as advance. Draws nothing while no more has been paid than `net`. */
export function SurplusFields({ bill, net, value, errors, onChange }: Props): ReactElement | null {
  const surplus = billBalance(net, bill.paid).advance;
  const refund = useRevealed(value.action === 'refund');
  if (surplus === 0) return null;
  const amount = formatRupees(surplus);
  return (
    <Column>
      <SectionLabel>{`What happens to the ${amount}?`}</SectionLabel>
      <Column gap="sm" role="radiogroup" aria-label="Surplus">
        <ChoiceCard
          icon="return-down-back-outline"
          title="Refund"
          subtitle={`Give ${amount} back now. ${describeHeld(bill)}.`}
          selected={value.action === 'refund'}
          onPress={() => onChange({ action: 'refund' })}
        />
        <ChoiceCard
          icon="wallet-outline"
          title="Keep as advance"
          subtitle={`For a later bill of ${bill.clientName ?? bill.patient.name}.`}
          selected={value.action === 'advance'}
          onPress={() => onChange({ action: 'advance' })}
        />
      </Column>
      <FieldError message={errors?.surplus} />
      {value.action === 'refund' && (
        <View ref={refund} collapsable={false}>
          <PaymentForm
            lines={value.lines}
            target={surplus}
            path={SURPLUS_REFUNDS}
            errors={errors}
            onChange={(lines) => onChange({ lines })}
          />
        </View>
      )}
    </Column>
  );
}
