import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { BAR_TEXT_GROWTH, corner, GUTTER, space, themedStyles, TOUCH_TARGET } from '@/theme';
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

const useFloor = create(() => 0);

/** Keeps toasts above what the screen in front has at its foot. */
export function useToastFloor(height: number): void {
  useFocusEffect(useCallback(() => useFloor.setState(height), [height]));
}

/** Floats above the screen's buttons and the keyboard. Taps pass through it. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const floor = useFloor();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(clearToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.lane, { bottom: floor + keyboard + space.sm }]}>
      <View style={styles.toast}>
        <Icon name="checkmark-circle" color="page" />
        <Text
          weight="medium"
          color="page"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={styles.message}
        >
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 400,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: palette.text,
    borderRadius: corner.card,
  },
  message: { flex: 1 },
}));
