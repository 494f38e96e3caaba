import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { Row } from '../basics/Stack';
import { useSurfaces } from '../basics/surfaces';
import { Text } from '../basics/Text';

interface CardProps extends ViewProps {
  /** For a group of rows that bring their own vertical padding. */
  rows?: boolean;
}

export function Card({ rows, style, ...rest }: CardProps): ReactElement {
  const surfaces = useSurfaces();
  return <View {...rest} style={[surfaces.card, rows ? styles.rows : styles.padded, style]} />;
}

interface SectionLabelProps {
  children: string;
  /** A count, a total or a quiet button at the far end. */
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: SectionLabelProps): ReactElement {
  return (
    <Row spread style={styles.section}>
      <Text role="heading" aria-level={2} variant="section" color="faint" style={styles.label}>
        {children}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.lg, gap: space.sm },
  rows: { paddingHorizontal: space.lg, overflow: 'hidden' },
  section: { paddingTop: space.md },
  label: { flexShrink: 1 },
});
