import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { palettes, type Palette } from './palette';

function watchScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const isDark = (): boolean => Appearance.getColorScheme() === 'dark';

/** Follows the system's light or dark setting. */
export function useScheme(): keyof typeof palettes {
  // The web's useColorScheme misses a change that comes while a screen is mounting.
  return useSyncExternalStore(watchScheme, isDark) ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a file's styles once for each scheme, and returns a hook that picks the current set. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
