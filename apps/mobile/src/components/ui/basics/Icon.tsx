import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useInks, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondary' }: Props): ReactElement {
  const inks = useInks();
  // The font is loaded before any screen. The library's component would check again for each icon.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inks[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
