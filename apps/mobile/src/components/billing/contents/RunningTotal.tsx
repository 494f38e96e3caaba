import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components';
import { useLargeText } from '@/theme';

interface Props {
  label?: string;
  total: string;
  /** Fills the rest of the line. */
  children: ReactNode;
}

/** The footer line that keeps a bill's total in view. */
export function RunningTotal({ label = 'Total', total, children }: Props): ReactElement {
  const large = useLargeText();
  return (
    <Row wrap={large} style={styles.line}>
      <View style={large ? styles.whole : styles.rest}>{children}</View>
      <Row accessible role="status" testID="total">
        <Text color="secondary">{label}</Text>
        <Text variant="heading" tabular>
          {total}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  rest: { flex: 1 },
  whole: { flexGrow: 1, maxWidth: '100%' },
});
