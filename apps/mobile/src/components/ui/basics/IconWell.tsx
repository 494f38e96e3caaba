import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, tint, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  color?: Tone | 'accent';
  size?: number;
}

/** An icon on a tinted square. */
export function IconWell({ name, color = 'accent', size = 36 }: Props): ReactElement {
  const backgroundColor = tint(usePalette()[color]);
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.card },
});
