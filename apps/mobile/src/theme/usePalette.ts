import { createContext, use } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';
import { palettes, type ColorName, type Palette } from './palette';

type Scheme = keyof typeof palettes;

const schemeOf = (setting: unknown): Scheme => (setting === 'dark' ? 'dark' : 'light');

// Read once and shared. In a browser, reading the scheme while it changes swallows the change
// event, so components that each read it could end up half light and half dark.
export const useSystemScheme = create(() => schemeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(schemeOf(colorScheme)));

/** Nearly every component needs the scheme, and a context costs far less than a subscription. */
export const SchemeContext = createContext(useSystemScheme.getState());

export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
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
    return sheets[use(SchemeContext)];
  };
}

/** A text style for each colour. */
export const useInks = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
