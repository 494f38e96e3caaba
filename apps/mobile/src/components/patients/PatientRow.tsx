import type { KnownPatient } from '@pathlab/contract';
import { formatDay } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Icon, ListRow, Text } from '@/components';
import { useToday } from '@/services';
import { patientLine } from './typedPatient';

interface Props {
  patient: KnownPatient;
  chosen?: boolean;
  onPress: () => void;
}

/** Age, sex and last visit tell apart relatives who share a phone. */
export function PatientRow({ patient, chosen, onPress }: Props): ReactElement {
  const today = useToday();
  const { lastVisit } = patient;
  return (
    <ListRow
      title={patient.name}
      subtitle={patientLine(patient, today)}
      onPress={onPress}
      chevron={!chosen}
      trailing={chosen && <Icon name="checkmark-circle" size={22} color="accent" />}
    >
      {lastVisit && (
        <Text variant="note" color="secondary">
          Last visit {lastVisit === today ? 'today' : formatDay(lastVisit)}
        </Text>
      )}
    </ListRow>
  );
}
