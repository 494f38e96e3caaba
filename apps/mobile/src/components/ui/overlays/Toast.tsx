import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CONTENT_WIDTH, corner, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Icon } from '../basics/Icon';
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

/** Lies over the title, clear of search, the keyboard and the main button. Taps pass through it. */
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
    <View role="status" style={[styles.lane, { top: insets.top + space.xs }]}>
      <View style={styles.toast}>
        <Icon name="checkmark-circle" color="page" />
        <Text weight="medium" color="page" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: palette.text,
    borderRadius: corner.card,
  },
  message: { flex: 1 },
}));
