export { BAR_TEXT_GROWTH, PAGE_TEXT_GROWTH, TextGrowth, useLargeText } from './largeText';
export { ease } from './motion';
export { tint, type ColorName, type Palette, type Tone } from './palette';
export * from './tokens';
export { SchemeContext, themedStyles, useInks, usePalette, useSystemScheme } from './usePalette';
