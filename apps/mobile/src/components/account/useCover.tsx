import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components';
import { useLock } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';
import { UnlockScreen } from './UnlockScreen';

/** What hides the lab's records just now: Unlock, a veil for the app switcher, or nothing. */
export function useCover(): ReactElement | null {
  const signedIn = useSessionStore((state) => state.session !== null);
  const { locked, veiled } = useLock();
  if (!signedIn) return null;
  if (locked) return <UnlockScreen />;
  if (!veiled) return null;
  return (
    <View testID="veil" style={styles.veil}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
