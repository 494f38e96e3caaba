import { use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale, typeface, useInks, type ColorName, TextGrowth } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that figures line up in a column. */
  tabular?: boolean;
}

/** Small text doubles. Large text gains no more than body text does, so that it still fits. */
const MOST_POINTS_GAINED = 14;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  const growth = 1 + MOST_POINTS_GAINED / Number(typeScale[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(use(TextGrowth), growth)}
      {...rest}
      style={[
        variants[variant],
        inks[color],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

// In a browser these become classes once, where a plain object is converted on every draw.
const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  regular: { fontFamily: typeface.regular },
  medium: { fontFamily: typeface.medium },
  semibold: { fontFamily: typeface.semibold },
  bold: { fontFamily: typeface.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
