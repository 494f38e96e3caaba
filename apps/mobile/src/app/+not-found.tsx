import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionStore } from '@/stores/session';

export default function UnknownAddress(): ReactElement {
  const signedIn = useSessionStore((state) => state.session !== null);
  return <Redirect href={signedIn ? '/' : '/sign-in'} />;
}
