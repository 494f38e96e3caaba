import { formatRupees, oddPaise, type Paise } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Chip, ChipRow, Column, Segments, UnitField } from '@/components';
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
      <UnitField
        label="Discount"
        placeholder="None"
        prefix={percent ? '' : '₹'}
        suffix={percent ? '%' : ''}
        inputMode="decimal"
        maxLength={20}
        selectTextOnFocus
        error={error}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        units={
          <Segments<TypedDiscount['kind']>
            label="Kind of discount"
            options={[
              { value: 'amount', label: 'Amount' },
              { value: 'percent', label: 'Percent' },
            ]}
            value={value.kind}
            onChange={(kind) => onChange({ ...value, kind })}
          />
        }
      />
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
