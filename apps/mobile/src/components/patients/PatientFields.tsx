import { AGE_UNITS, SEX_LABELS, SEXES, type AgeUnit } from '@pathlab/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Column, Field, FieldError, Segments, Text, UnitField } from '@/components';
import type { FormStatus } from '@/services';
import type { TypedPatient } from './typedPatient';

const UNIT_LABELS: Record<AgeUnit, string> = { year: 'Years', month: 'Months', day: 'Days' };

interface Props {
  value: TypedPatient;
  errors: FormStatus['errors'];
  onChange: (patient: TypedPatient) => void;
  autoFocus?: boolean;
}

export function PatientFields({ value, errors = {}, onChange, autoFocus }: Props): ReactElement {
  const age = useRef<TextInput>(null);
  const change = (fields: Partial<TypedPatient>): void => onChange({ ...value, ...fields });
  return (
    <Column>
      <Field
        label="Name"
        value={value.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => age.current?.focus()}
      />
      <UnitField
        ref={age}
        label="Age"
        value={value.age}
        error={errors.age}
        onChangeText={(text) => change({ age: text })}
        inputMode="numeric"
        units={
          <Segments
            label="Age in"
            options={AGE_UNITS.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }))}
            value={value.ageUnit}
            onChange={(ageUnit) => change({ ageUnit })}
          />
        }
      />
      <Column gap="xs">
        <Text aria-hidden variant="label" color="secondary">
          Sex
        </Text>
        <Segments
          label="Sex"
          options={SEXES.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }))}
          value={value.sex}
          onChange={(sex) => change({ sex })}
        />
        <FieldError message={errors.sex} />
      </Column>
      <Field
        label="Phone"
        placeholder="Optional"
        value={value.phone}
        error={errors.phone}
        onChangeText={(phone) => change({ phone })}
        inputMode="tel"
      />
    </Column>
  );
}
