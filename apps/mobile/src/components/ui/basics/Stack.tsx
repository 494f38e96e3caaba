import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, themedStyles } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Column({ gap = 'md', style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[gaps[gap], style]} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[gaps[gap], styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.hairline },
}));
