import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { TOUCH_TARGET, space, usePalette } from '@/theme';
import { useSurfaces } from '../basics/surfaces';
import { TitledText } from '../basics/TitledText';

interface Props {
  label: string;
  /** What it does or, when disabled, why it cannot be changed. */
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = '#ffffff';
const webThumb = Platform.OS === 'web' && { activeThumbColor: THUMB };

export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  const surfaces = useSurfaces();
  const change = (next: boolean): void => {
    haptics.select();
    onChange(next);
  };
  return (
    <View style={[surfaces.row, styles.row]}>
      {/* The words widen the target for a thumb; a keyboard reaches the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => change(!value)}
        style={[styles.words, !!hint && styles.hinted]}
      >
        <TitledText title={label} subtitle={hint} color={disabled ? 'secondary' : 'text'} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={change}
        disabled={disabled}
        trackColor={{ false: palette.inputEdge, true: palette.accent }}
        thumbColor={THUMB}
        {...webThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  hinted: { paddingVertical: space.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
  },
});
