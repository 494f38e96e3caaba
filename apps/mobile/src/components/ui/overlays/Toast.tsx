import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { GUTTER, space, themedStyles } from '@/theme';
import { Text } from '../basics/Text';

const SHOWN_MS = 3000;

const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Confirms something that went well. What the user must act on belongs in a banner. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearToast(): void {
  useToast.setState({ toast: null });
}

/** Sits at the top, where neither the keyboard nor a screen's main button is. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(clearToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.lane, { top: insets.top + space.sm }]}>
      <View style={styles.toast}>
        <Text weight="medium" color="page" align="center">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: palette.text,
    borderRadius: 20,
  },
}));
