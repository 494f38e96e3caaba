import { paise, type BillLine } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { Loaded } from '@/components/data';
import type { TypedPatient } from '@/components/patients/typedPatient';
import { useFormStatus } from '@/services';
import { ChargeCard } from '../contents/ChargeCard';
import { DiscountFields } from '../contents/DiscountFields';
import { ItemPicker } from '../contents/ItemPicker';
import { toggled } from '../contents/quote';
import { ReferrerField } from '../contents/ReferrerField';
import { AddPatient, FindPatient } from './PatientStep';
import { PaymentStep } from './PaymentStep';
import { RateChoice } from './RateChoice';
import type { NewBillFlow } from './useNewBill';

export function StepBody({ flow, search }: { flow: NewBillFlow; search: string }): ReactElement {
  const { form, bill, catalog, quote } = flow;
  const { basket, charge, discounted } = quote;
  const { errors } = useFormStatus(form);
  const toggle = (line: BillLine): void =>
    form.set(({ chosen }) => ({ chosen: toggled(chosen, line) }));

  switch (bill.step) {
    case 'Patient': {
      const shared = {
        errors,
        onPick: flow.pickPatient,
        onNewPatient: (newPatient: TypedPatient | null) =>
          form.set({ newPatient, known: null, advance: paise(0) }),
      };
      return bill.newPatient ? (
        <AddPatient {...shared} patient={bill.newPatient} />
      ) : (
        <FindPatient {...shared} search={search} known={bill.known} />
      );
    }
    case 'Rates':
      return (
        <>
          <RateChoice
            client={bill.client}
            onChange={(client) => form.set({ client, advance: paise(0) })}
          />
          <ReferrerField
            value={bill.referrer}
            recent={catalog.data?.recentReferrers}
            error={errors?.referrer}
            onChange={(referrer) => form.set({ referrer })}
          />
        </>
      );
    case 'Tests':
      return (
        <Loaded read={catalog}>
          {(data) => (
            <ItemPicker
              catalog={data}
              search={search}
              chosen={bill.chosen}
              reviewing={!!errors?.itemIds && bill.chosen.length > 0}
              onToggle={toggle}
            />
          )}
        </Loaded>
      );
    case 'Discount':
      return (
        <>
          <DiscountFields
            gross={basket.gross}
            value={bill.discount}
            onChange={(discount) => form.set({ discount })}
          />
          {basket.questions.map(({ code, message }) => (
            <Banner key={code} title="These overlap" message={message} />
          ))}
          <ChargeCard
            lines={basket.lines}
            covered={basket.covered}
            charge={charge}
            rule={discounted.ok ? discounted.value.rule : undefined}
          />
        </>
      );
    case 'Payment':
      return (
        <PaymentStep
          bill={bill}
          net={charge.net}
          advanceHeld={flow.advanceHeld}
          settlement={flow.settlement}
          errors={errors}
          onChange={form.set}
        />
      );
  }
}
