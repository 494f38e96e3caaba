import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, typeface, usePalette, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that figures line up in a column. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        { color: palette[color] },
        weight && { fontFamily: typeface[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
