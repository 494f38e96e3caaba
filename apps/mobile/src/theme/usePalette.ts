import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from './palette';

// Read once and shared. In a browser, reading the scheme while it changes swallows the change
// event, so components that each read it could end up half light and half dark.
const useSystem = create(() => ({ dark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystem.setState({ dark: colorScheme === 'dark' }),
);

/** Follows the system's light or dark setting. */
export function useScheme(): keyof typeof palettes {
  return useSystem(({ dark }) => (dark ? 'dark' : 'light'));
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
