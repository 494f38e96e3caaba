import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, tint, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'grey', icon }: Props): ReactElement {
  const backgroundColor = tint(usePalette()[tone]);
  return (
    // The outer row keeps the badge as wide as its word, even in a column that stretches.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="label" weight="semibold" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.badge,
  },
  label: { flexShrink: 1 },
});
