import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { badge: 6, card: 10, sheet: 16, round: 999 } as const;
export const duration = { quick: 160, calm: 220 } as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 720;
export const DISABLED_OPACITY = 0.45;

/** The page's one column: the full width of a phone, centred in a wide window. */
export const { column } = StyleSheet.create<{ column: ViewStyle }>({
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
});

// Phones fall back to the system font for Indian scripts by themselves; a browser must be told.
const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const typeface = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  mono: family('JetBrainsMono_400Regular'),
};

const font = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  title: { ...font(typeface.bold, 34, 41), letterSpacing: -0.7 },
  longTitle: { ...font(typeface.bold, 26, 32), letterSpacing: -0.4 },
  heading: { ...font(typeface.semibold, 20, 26), letterSpacing: -0.2 },
  barTitle: font(typeface.semibold, 18, 24),
  rowTitle: font(typeface.medium, 15, 21),
  body: font(typeface.regular, 14, 20),
  label: font(typeface.medium, 12, 16),
  note: font(typeface.regular, 12, 16),
  caption: font(typeface.regular, 11, 15),
  section: { ...font(typeface.semibold, 11, 15), letterSpacing: 1, textTransform: 'uppercase' },
  hero: { ...font(typeface.bold, 44, 52), ...tabular, letterSpacing: -1.2 },
  figure: { ...font(typeface.semibold, 24, 30), ...tabular, letterSpacing: -0.5 },
  money: { ...font(typeface.semibold, 15, 21), ...tabular },
  // JetBrains Mono has no ₹, so it is only for bill numbers, barcodes and references.
  mono: font(typeface.mono, 12, 18),
} satisfies Record<string, TextStyle>;
