import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UiProviders } from '@/components';

export { CrashScreen as ErrorBoundary } from '@/components';

export default function RootLayout(): ReactElement {
  return (
    <UiProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProviders>
  );
}
