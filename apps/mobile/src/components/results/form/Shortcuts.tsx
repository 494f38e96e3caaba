import type { SampleParameter } from '@pathlab/contract';
import { chosenPresets, togglePreset } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Field } from '@/components';
import { useBench } from './bench';

export const COMMON_REASONS = [
  'Haemolysed sample',
  'Insufficient sample',
  'Clotted sample',
  'Lipaemic sample',
  'Sample not received',
];

interface Props {
  parameter: SampleParameter;
  value: string;
  onChange: (value: string) => void;
}

export function PresetChips({ parameter, value, onChange }: Props): ReactElement | null {
  if (parameter.presets.length === 0) return null;
  const chosen = chosenPresets(parameter, value);
  return (
    <View
      role={parameter.multiple ? 'group' : 'radiogroup'}
      aria-label={`Choices for ${parameter.name}`}
    >
      <ChipRow>
        {parameter.presets.map((preset) => (
          <Chip
            key={preset.value}
            label={preset.value}
            role={parameter.multiple ? undefined : 'radio'}
            selected={chosen.includes(preset.value)}
            onPress={() => onChange(togglePreset(parameter, value, preset))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** A template goes after what is already written, never in its place. */
export function TemplateChips({ parameter, value, onChange }: Props): ReactElement | null {
  if (parameter.templates.length === 0) return null;
  return (
    <ChipRow>
      {parameter.templates.map(({ name, text }) => (
        <Chip
          key={name}
          icon="add"
          label={name}
          aria-label={`Insert ${name}`}
          onPress={() => onChange(value.trim() === '' ? text : `${value}\n${text}`)}
        />
      ))}
    </ChipRow>
  );
}

interface ReasonProps {
  name: string;
  reason: string;
  error: string | undefined;
  onChange: (reason: string) => void;
}

export function ReasonField({ name, reason, error, onChange }: ReasonProps): ReactElement {
  const { cursor, frozen } = useBench();
  return (
    <>
      <Field
        label="Reason"
        aria-label={`Reason for ${name}`}
        placeholder="Why it was not performed"
        value={reason}
        error={error}
        readOnly={frozen}
        onChangeText={onChange}
        onFocus={() => cursor.active.setState(null)}
      />
      {reason === '' && (
        <ChipRow>
          {COMMON_REASONS.map((label) => (
            <Chip key={label} label={label} onPress={() => onChange(label)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
