import type { Sample } from '@pathlab/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, ConflictBoxes, ListRow, Row, Sheet, Text } from '@/components';
import { differencesOf, type Choices, type Difference, type Side } from '../differences';
import { holdsInput } from '../draft';
import { useBench } from '../form/bench';

interface Props {
  visible: boolean;
  latest: Sample;
  onClose: () => void;
  onAccept: (reviewed: Sample, choices: Choices) => void;
}

/** The saved sample beside the user's, wherever they differ. Nothing is chosen for them. */
export function ReviewSheet({ visible, latest, onClose, onAccept }: Props): ReactElement {
  const { sample, form } = useBench();
  // What is under review holds still too. A yet later version gets a review of its own.
  const [review, setReview] = useState<{ reviewed: Sample; choices: Choices } | null>(null);
  if (visible !== !!review) setReview(visible ? { reviewed: latest, choices: {} } : null);

  const { reviewed = latest, choices = {} } = review ?? {};
  const differences = review ? differencesOf(sample, reviewed, form.get()) : [];
  const added = differences.filter(({ kind }) => kind === 'added');
  const contested = differences.filter(({ kind }) => kind === 'contested').map(({ id }) => id);
  const undecided = contested.filter((id) => !choices[id]).length;
  const choose = (ids: string[], side: Side): void =>
    setReview({
      reviewed,
      choices: { ...choices, ...Object.fromEntries(ids.map((id) => [id, side])) },
    });

  return (
    <Sheet
      {...{ visible, onClose }}
      title="This sample has changed"
      subtitle={
        holdsInput(form.get())
          ? 'Your input is not saved yet. Whatever is not shown here is kept as you typed it.'
          : 'Check the latest before you go on.'
      }
      footer={
        <Button
          label={undecided > 0 ? `Choose ${undecided} more to continue` : 'Continue'}
          disabled={undecided > 0}
          onPress={() => onAccept(reviewed, choices)}
        />
      }
    >
      {contested.length > 2 && (
        <Row>
          <Button
            grow
            variant="secondary"
            label="Use all saved"
            onPress={() => choose(contested, 'theirs')}
          />
          <Button
            grow
            variant="secondary"
            label="Keep all mine"
            onPress={() => choose(contested, 'mine')}
          />
        </Row>
      )}
      {differences
        .filter(({ kind }) => kind !== 'added')
        .map((difference) => (
          <Comparison
            key={difference.id}
            difference={difference}
            chosen={choices[difference.id]}
            onChoose={(side) => choose([difference.id], side)}
          />
        ))}
      {added.length > 0 && (
        <Column gap="sm">
          <Text variant="rowTitle">Newly entered</Text>
          <Card rows>
            {added.map(({ id, name, saved, savedNote }, index) => (
              <ListRow
                key={id}
                title={`${name}: ${saved}`}
                subtitle={savedNote}
                last={index === added.length - 1}
              />
            ))}
          </Card>
        </Column>
      )}
      {differences.length === 0 && (
        <Text>
          No value on this screen is affected. Results may have been verified or reopened.
        </Text>
      )}
    </Sheet>
  );
}

interface ComparisonProps {
  difference: Difference;
  chosen: Choices[string];
  onChoose: (side: Side) => void;
}

function Comparison({ difference, chosen, onChoose }: ComparisonProps): ReactElement {
  const { name, kind, saved, savedNote, mine, mineNote } = difference;
  return (
    <Column gap="sm">
      <Text variant="rowTitle">{name}</Text>
      <ConflictBoxes
        theirs={{ label: 'Saved now', value: saved, caption: savedNote }}
        mine={{
          label: kind === 'changed' ? 'You saw' : 'You typed',
          value: mine,
          caption: mineNote,
        }}
        chosen={chosen}
        onChoose={kind === 'contested' ? onChoose : undefined}
      />
      {kind === 'overruled' && (
        <Text variant="label" color="amber">
          Yours can no longer be saved, and is dropped when you continue. If it is right, tell the
          pathologist.
        </Text>
      )}
      {chosen && (
        <Text variant="note" color="secondary">
          {chosen === 'mine'
            ? 'Yours replaces it when you next save.'
            : 'Yours is dropped when you continue.'}
        </Text>
      )}
    </Column>
  );
}
