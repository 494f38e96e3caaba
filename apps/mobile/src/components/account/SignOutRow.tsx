import { ROLE_LABELS } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components';
import { useSession } from '@/services';
import { signOut } from '@/services/account/signOut';

export function SignOutRow(): ReactElement {
  const { displayName, roles } = useSession().user;
  const subtitle = `${displayName} · ${roles.map((role) => ROLE_LABELS[role]).join(', ')}`;
  return (
    <MenuRow danger icon="log-out-outline" title="Sign out" subtitle={subtitle} onPress={signOut} />
  );
}
