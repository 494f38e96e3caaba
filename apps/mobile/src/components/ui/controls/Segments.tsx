import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { space } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { useSurfaces } from '../basics/surfaces';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; icon?: IconName; 'aria-label'?: string }[];
  value: T | null | undefined;
  /** Also called for a tap on the segment that is already chosen. */
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** One choice of two to five, all in view. With large text it wraps instead of clipping. */
export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<T>): ReactElement {
  const surfaces = useSurfaces();
  return (
    <View role="radiogroup" aria-label={label} style={[surfaces.card, styles.track]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'accent' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option['aria-label']}
            disabled={disabled}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={styles.segment}
            face={[styles.face, chosen && surfaces.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={ink} />}
            <Text weight="medium" color={ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs, borderRadius: 25 },
  segment: { flexGrow: 1, paddingVertical: space.xs },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 20,
  },
});
