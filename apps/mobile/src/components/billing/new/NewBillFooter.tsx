import { formatRupees } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Button, Row, Text, useRefusalInPlace } from '@/components';
import { SaveButton, SaveNotice } from '@/components/data';
import { BalanceAfter } from '@/components/payments/BalanceAfter';
import { shownTotal } from '@/components/payments/typedPayments';
import { countOf } from '@/lib/wording';
import { useFormStatus } from '@/services';
import { RunningTotal } from '../contents/RunningTotal';
import { STEPS } from './newBill';
import type { NewBillFlow } from './useNewBill';

/** The running total, with Back and Next under the thumb. */
export function NewBillFooter({ flow }: { flow: NewBillFlow }): ReactElement {
  const { form, bill, quote, priced } = flow;
  const { toPay, lines } = flow.settlement;
  const { problem, frozen } = useFormStatus(form);
  const following = STEPS[STEPS.indexOf(bill.step) + 1];
  useRefusalInPlace(following && problem);
  // Newest first, so that the last tap always shows.
  const names = quote.basket.lines.map(({ name }) => name).reverse();
  return (
    <>
      {!following && <SaveNotice form={form} />}
      <RunningTotal total={priced ? formatRupees(quote.charge.net) : '…'}>
        {!following && lines ? (
          <BalanceAfter due={toPay} paying={shownTotal(lines, toPay)} />
        ) : (
          <Text variant="note" color="secondary" numberOfLines={1}>
            {names.length > 0
              ? `${countOf(names.length, 'item')}: ${names.join(', ')}`
              : 'No tests yet'}
          </Text>
        )}
      </RunningTotal>
      <Row>
        {bill.step !== 'Patient' && (
          <Button variant="secondary" label="Back" disabled={frozen} onPress={flow.back} />
        )}
        {following ? (
          <Button
            grow
            label={`Next: ${following}`}
            busy={flow.checking}
            disabled={!priced && bill.step === 'Tests'}
            onPress={flow.next}
          />
        ) : (
          <SaveButton grow form={form} icon="checkmark" label="Save bill" onPress={flow.save} />
        )}
      </Row>
    </>
  );
}
