import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Logo, Text } from '@/components';
import { space } from '@/theme';

interface Props {
  title: string;
  caption: string;
  children: ReactNode;
}

/** The centred form that Sign in and Unlock share. */
export function Gate({ title, caption, children }: Props): ReactElement {
  return (
    <View style={styles.gate}>
      <View style={styles.head}>
        <Logo size={56} />
        <Column gap="xs">
          <Text role="heading" aria-level={1} variant="longTitle" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {caption}
          </Text>
        </Column>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gate: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    paddingTop: space.lg,
  },
  head: { alignItems: 'center', gap: space.md, paddingBottom: space.md },
});
