import { formatRupees, likelyTenders, plainRupees } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Row, Text } from '@/components';
import { corner, space, themedStyles, tint } from '@/theme';
import { amountOrZero, changeOn, type TypedPayment } from './typedPayments';

interface Props {
  amount: string;
  tendered: string;
  onChange: (change: Partial<TypedPayment>) => void;
}

/** The notes that the payer is likely to hand over, and the change to give back. */
export function CashTender({ amount, tendered, onChange }: Props): ReactElement | null {
  const styles = useStyles();
  const toPay = amountOrZero(amount);
  const change = changeOn(amount, tendered);
  if (toPay === 0) return null;
  return (
    <>
      <ChipRow scroll>
        <Chip
          role="radio"
          label="Exact"
          selected={tendered === '' || amountOrZero(tendered) === toPay}
          onPress={() => onChange({ tendered: '' })}
        />
        {likelyTenders(toPay).map((sum) => (
          <Chip
            key={sum}
            role="radio"
            label={formatRupees(sum)}
            selected={amountOrZero(tendered) === sum}
            onPress={() => onChange({ tendered: plainRupees(sum) })}
          />
        ))}
      </ChipRow>
      {change > 0 && (
        <Row spread wrap style={styles.change}>
          <View role="status" testID="change">
            <Text variant="label" color="green">
              Change to give
            </Text>
            <Text variant="figure" color="green">
              {formatRupees(change)}
            </Text>
          </View>
          <Button
            variant="quiet"
            label="Keep as advance"
            onPress={() => onChange({ amount: tendered })}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  change: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    backgroundColor: tint(palette.green),
  },
}));
