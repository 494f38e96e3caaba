import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme';
import { Note } from './Note';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  color?: ColorName;
  children?: ReactNode;
}

/** The middle of a row: a title over a secondary line, taking the width that is left. */
export function TitledText({ title, subtitle, color, children }: Props): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="rowTitle" color={color}>
        {title}
      </Text>
      <Note text={subtitle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
