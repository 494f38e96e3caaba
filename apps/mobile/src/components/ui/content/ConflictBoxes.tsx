import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLargeText } from '@/theme';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { useSurfaces } from '../basics/surfaces';
import { Note } from '../basics/Note';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Side {
  label: string;
  value: ReactNode;
  caption?: string;
}

type SideName = 'theirs' | 'mine';

interface Props {
  /** What the server holds now. */
  theirs: Side;
  /** What the user typed. */
  mine: Side;
  chosen?: SideName | null;
  /** Given, the boxes are a choice; left out, they only compare. */
  onChoose?: (side: SideName) => void;
}

export function ConflictBoxes({ chosen, onChoose, ...sides }: Props): ReactElement {
  const surfaces = useSurfaces();
  const stacked = useLargeText();
  return (
    <View role={onChoose && 'radiogroup'} style={[styles.pair, !stacked && styles.across]}>
      {(['theirs', 'mine'] as const).map((name) => {
        const { label, value, caption } = sides[name];
        const checked = chosen === name;
        const style = [
          surfaces.card,
          styles.box,
          !stacked && styles.fill,
          checked && surfaces.chosen,
        ];
        const content = (
          <>
            <Row>
              <Text variant="label" color="secondary" style={styles.fill}>
                {label}
              </Text>
              {onChoose && (
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={checked ? 'accent' : 'inputEdge'}
                />
              )}
            </Row>
            {typeof value === 'string' ? <Text variant="money">{value}</Text> : value}
            <Note text={caption} />
          </>
        );
        return onChoose ? (
          <Touchable
            key={name}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(name)}
            style={style}
          >
            {content}
          </Touchable>
        ) : (
          <View key={name} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  across: { flexDirection: 'row' },
  box: { gap: space.xs, padding: space.md, borderWidth: 1 },
  fill: { flex: 1 },
});
