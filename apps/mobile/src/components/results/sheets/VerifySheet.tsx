import type { SampleParameter } from '@pathlab/contract';
import { evaluateSample, isAbnormal, verifiableIds, type Evaluation } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Column, ListRow, Row, Sheet, Text } from '@/components';
import { SaveButton, SaveNotice } from '@/components/data';
import { countOf, joinParts } from '@/lib/wording';
import type { Form } from '@/services';
import { space } from '@/theme';
import { FlagBadge } from '../FlagBadge';
import { useBench } from '../form/bench';
import { stateValue } from '../wording';

interface Props {
  visible: boolean;
  verifying: Form<'verifyResults', object>;
  onClose: () => void;
}

/** The last look before the lock: what will be verified, with every flagged value spelled out. */
export function VerifySheet({ visible, verifying, onClose }: Props): ReactElement {
  const { sample } = useBench();
  const [heldBack, setHeldBack] = useState<string[]>([]);
  if (!visible && heldBack.length > 0) setHeldBack([]);

  const evaluation = evaluateSample(sample);
  const ready = verifiableIds(sample, evaluation);
  const tests = sample.tests
    .map((test) => ({ ...test, due: test.parameters.filter(({ id }) => ready.includes(id)) }))
    .filter(({ due }) => due.length > 0);
  const parameterIds = tests.flatMap(({ id, due }) =>
    heldBack.includes(id) ? [] : due.map((it) => it.id),
  );

  return (
    <Sheet
      {...{ visible, onClose }}
      title="Verify results"
      subtitle={joinParts(sample.patient.name, sample.barcode)}
      footer={
        <>
          <SaveNotice form={verifying} />
          <Text variant="note" color="secondary">
            They go on the report in your name, and can be reopened only on the desktop.
          </Text>
          <SaveButton
            form={verifying}
            icon="lock-closed"
            label={`Verify ${countOf(parameterIds.length, 'result')}`}
            disabled={parameterIds.length === 0}
            onPress={() =>
              void verifying.save({
                params: { id: sample.id },
                body: { version: sample.version, parameterIds },
              })
            }
          />
        </>
      }
    >
      <View>
        {tests.map(({ id, name, due, parameters }, index) => {
          const included = !heldBack.includes(id);
          const blank = parameters.filter(({ result, optional }) => !result && !optional).length;
          return (
            <View key={id}>
              <ListRow
                last
                title={name}
                subtitle={joinParts(
                  countOf(due.length, 'result'),
                  blank > 0 && `${blank} still blank`,
                )}
                checked={included}
                onPress={() =>
                  setHeldBack(included ? [...heldBack, id] : heldBack.filter((it) => it !== id))
                }
              />
              {included && (
                <Flagged
                  parameters={due}
                  evaluation={evaluation}
                  last={index === tests.length - 1}
                />
              )}
            </View>
          );
        })}
      </View>
      {[...evaluation.notices].map(([testId, notice]) => (
        <Banner key={testId} icon="calculator-outline" title="Left out" message={notice} />
      ))}
    </Sheet>
  );
}

interface FlaggedProps {
  parameters: SampleParameter[];
  evaluation: Evaluation;
  last: boolean;
}

function Flagged({ parameters, evaluation, last }: FlaggedProps): ReactElement {
  return (
    <Column gap="sm" style={[styles.flagged, !last && styles.followed]}>
      {parameters.map(({ id, name, unit }) => {
        const reading = evaluation.rows.get(id)?.reading;
        if (!reading || !isAbnormal(reading.flag)) return null;
        return (
          <Row key={id}>
            <Text color="secondary" numberOfLines={3} style={styles.value}>
              {`${name}  `}
              <Text weight="semibold">{stateValue(reading, unit)}</Text>
            </Text>
            <FlagBadge flag={reading.flag} />
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  flagged: { paddingLeft: 34 },
  followed: { paddingBottom: space.sm },
  value: { flex: 1 },
});
