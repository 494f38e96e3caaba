import { formatRupees, oddPaise, type Paise } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Column, Field, FieldError, Row, Segments } from '@/components';
import { readDiscount, type TypedDiscount } from './typedDiscount';

const USUAL_PERCENTS = ['5', '10', '15', '20'];

interface Props {
  gross: Paise;
  value: TypedDiscount;
  onChange: (discount: TypedDiscount) => void;
}

export function DiscountFields({ gross, value, onChange }: Props): ReactElement {
  const percent = value.kind === 'percent';
  const unrounded = readDiscount({ ...value, roundOff: false }, gross);
  const error = unrounded.ok ? undefined : unrounded.refusal.message;
  const odd = unrounded.ok && oddPaise(unrounded.value.net);
  return (
    <Column gap="sm">
      <Row gap="md" style={styles.row}>
        <Field
          label="Discount"
          placeholder="None"
          prefix={percent ? '' : '₹'}
          suffix={percent ? '%' : ''}
          inputMode="decimal"
          maxLength={20}
          selectTextOnFocus
          accessibilityHint={error}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          style={styles.field}
        />
        <Column style={styles.kinds}>
          <Segments<TypedDiscount['kind']>
            label="Kind of discount"
            options={[
              { value: 'amount', label: 'Amount' },
              { value: 'percent', label: 'Percent' },
            ]}
            value={value.kind}
            onChange={(kind) => onChange({ ...value, kind })}
          />
        </Column>
      </Row>
      <FieldError message={error} />
      <ChipRow>
        {USUAL_PERCENTS.map((text) => {
          const selected = percent && value.text === text;
          return (
            <Chip
              key={text}
              label={`${text}%`}
              selected={selected}
              onPress={() => onChange({ ...value, kind: 'percent', text: selected ? '' : text })}
            />
          );
        })}
        {!!odd && (
          <Chip
            label={`Round off ${formatRupees(odd)}`}
            selected={value.roundOff}
            onPress={() => onChange({ ...value, roundOff: !value.roundOff })}
          />
        )}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 2 },
  kinds: { flex: 3 },
});
