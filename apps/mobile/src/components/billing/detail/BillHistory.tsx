import type { Bill } from '@pathlab/contract';
import { mayCorrect, paymentTitle } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconWell, ListRow, SectionLabel, Text } from '@/components';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { useSession, useToday } from '@/services';
import { space } from '@/theme';
import { changeDetails, changeTitle, historyOf, isPayment, whoAndWhen } from './history';

interface Props {
  bill: Bill;
  onCorrect: (paymentId: string) => void;
}

export function BillHistory({ bill, onCorrect }: Props): ReactElement {
  const { roles } = useSession().user;
  const today = useToday();
  return (
    <View role="group" aria-label="History">
      <SectionLabel>History</SectionLabel>
      <ListRow
        title="Bill made"
        subtitle={whoAndWhen({ userName: bill.createdByName, at: bill.createdAt }, today)}
        leading={<IconWell name="receipt-outline" color="grey" />}
      />
      {historyOf(bill).map((event) =>
        isPayment(event) ? (
          <PaymentRow
            key={event.id}
            testID="payment"
            payment={event}
            subtitle={whoAndWhen(event, today)}
            trailing={
              mayCorrect(event, roles, today).ok && (
                <View style={styles.correct}>
                  <Button
                    variant="quiet"
                    label="Correct"
                    aria-label={`Correct ${paymentTitle(event)}`}
                    onPress={() => onCorrect(event.id)}
                  />
                </View>
              )
            }
          />
        ) : (
          <ListRow
            key={event.id}
            title={changeTitle(event)}
            subtitle={whoAndWhen(event, today)}
            leading={
              event.kind === 'cancel' ? (
                <IconWell name="close-circle-outline" color="red" />
              ) : (
                <IconWell name="create-outline" color="grey" />
              )
            }
          >
            <Text variant="note">{changeDetails(event).join('\n')}</Text>
          </ListRow>
        ),
      )}
    </View>
  );
}

// The target stays 48 tall without making the row any taller.
const styles = StyleSheet.create({ correct: { margin: -space.md } });
