import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName, useLargeText } from '@/theme';
import { Text } from '../basics/Text';

interface Props {
  label: string;
  value: ReactNode;
  /** For the line that matters most, such as a total. */
  strong?: boolean;
  color?: ColorName;
  mono?: boolean;
  testID?: string;
}

export function KeyValue({ label, value, strong, color, mono, testID }: Props): ReactElement {
  const large = useLargeText();
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View testID={testID} style={[styles.row, large && styles.wrapping]}>
      <Text
        variant={strong ? 'money' : 'body'}
        color={strong ? 'text' : 'secondary'}
        style={large ? styles.whole : styles.label}
      >
        {label}
      </Text>
      {isText ? (
        <Text
          variant={mono ? 'mono' : strong ? 'money' : 'body'}
          tabular
          align="right"
          color={color}
          style={large ? styles.wholeValue : styles.value}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.lg },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
  // A value that does not fit beside its label takes the next line.
  wrapping: { flexWrap: 'wrap' },
  whole: { flexGrow: 1, maxWidth: '100%' },
  wholeValue: { marginLeft: 'auto', maxWidth: '100%' },
});
