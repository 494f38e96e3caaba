import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import { FailedState } from '../content/States';

/**
 * Export it from a layout as `ErrorBoundary`. It needs no provider, and never shows the error,
 * whose text could quote a patient's record.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { page } = usePalette();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <View role="main" style={{ flex: 1, backgroundColor: page }}>
      <FailedState
        title="Something went wrong"
        message="This screen could not be shown. Everything you had saved is safe."
        onRetry={() => void retry()}
      />
    </View>
  );
}
