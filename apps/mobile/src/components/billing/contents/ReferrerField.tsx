import { LIMITS } from '@pathlab/contract';
import { DEFAULT_REFERRER } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Chip, ChipRow, Column, Field } from '@/components';

interface Props {
  value: string;
  recent: readonly string[] | undefined;
  error: string | undefined;
  onChange: (referrer: string) => void;
}

/** Typing narrows the recent names, so that one doctor is not spelled three ways. */
export function ReferrerField({ value, recent = [], error, onChange }: Props): ReactElement {
  const typed = recent.includes(value) ? '' : value.trim().toLowerCase();
  const offered = recent.filter((name) => name.toLowerCase().includes(typed));
  return (
    <Column gap="xs">
      <Field
        label="Referred by"
        placeholder={DEFAULT_REFERRER}
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <ChipRow>
        {offered.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === value}
            onPress={() => onChange(name === value ? '' : name)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
