import { LIMITS } from '@pathlab/contract';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  askUser,
  Row,
  Screen,
  SearchField,
  StepDots,
  Text,
  type ScreenHandle,
  FieldError,
} from '@/components';
import { DraftNotice } from '@/components/data';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { joinParts } from '@/lib/wording';
import { useBranchLabel, useFormStatus } from '@/services';
import { ITEM_SEARCH } from '../contents/itemWords';
import { STEPS, type NewBill } from './newBill';
import { NewBillFooter } from './NewBillFooter';
import { StepBody } from './StepBody';
import { useNewBill } from './useNewBill';

function searchLabel({ step, newPatient }: NewBill): string | null {
  if (step === 'Tests') return ITEM_SEARCH;
  return step === 'Patient' && !newPatient ? 'Search by name or phone' : null;
}

export function NewBillScreen(): ReactElement {
  const flow = useNewBill();
  const { form, bill } = flow;
  const { dirty, errors, frozen } = useFormStatus(form);
  const [search, setSearch] = useState('');
  const first = bill.step === 'Patient';
  const label = searchLabel(bill);
  const patient = (bill.known ?? bill.newPatient)?.name;
  useHardwareBack(first || frozen ? null : flow.back);

  // Each step starts afresh, at its top and with an empty search.
  const screen = useRef<ScreenHandle>(null);
  const [searchedStep, setSearchedStep] = useState(bill.step);
  if (searchedStep !== bill.step) {
    setSearchedStep(bill.step);
    setSearch('');
  }
  useLayoutEffect(() => {
    screen.current?.scrollToTop();
  }, [bill.step]);

  const discard = async (): Promise<void> => {
    const sure = await askUser({
      title: 'Discard this bill?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (sure) form.discard();
  };

  return (
    <Screen
      ref={screen}
      compact
      back
      title="New bill"
      subtitle={useBranchLabel()}
      actions={
        dirty && !frozen
          ? [
              {
                icon: 'trash-outline',
                label: 'Discard this bill',
                variant: 'quiet',
                onPress: discard,
              },
            ]
          : []
      }
      pinned={
        <>
          <Row gap="md">
            <Text role="heading" aria-level={2} variant="rowTitle" weight="semibold">
              {bill.step}
            </Text>
            <Text color="secondary" numberOfLines={1} style={styles.patient}>
              {first ? '' : joinParts(patient, bill.client?.name)}
            </Text>
            <StepDots count={STEPS.length} current={STEPS.indexOf(bill.step)} />
          </Row>
          {label && (
            <SearchField
              key={bill.step}
              label={label}
              value={search}
              onChangeText={setSearch}
              maxLength={LIMITS.nameLength}
              autoFocus={first && !dirty}
            />
          )}
        </>
      }
      footer={<NewBillFooter flow={flow} />}
    >
      <DraftNotice form={form} />
      <FieldError message={errors?.clientId ?? errors?.itemIds} />
      <StepBody key={bill.step} flow={flow} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({ patient: { flex: 1 } });
