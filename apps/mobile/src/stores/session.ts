import type { Profile } from '@pathlab/contract';
import { can, labDay, type Day, type Instant, type Permission } from '@pathlab/domain';
import { useState } from 'react';
import { create } from 'zustand';

export interface Session extends Omit<Profile, 'serverTime'> {
  /** The branch that every screen shows. */
  branch: Profile['branches'][number];
}

interface SessionState {
  /** False until what the phone had stored has been read. */
  ready: boolean;
  token: string | null;
  session: Session | null;
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: number;
  today: Day;
  /** Why the last session ended, if the user did not end it, and whose it was. */
  ended: { reason: string; orgCode: string; username: string } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  ready: false,
  token: null,
  session: null,
  clockOffset: 0,
  today: labDay(new Date().toISOString()),
  ended: null,
}));

/** A reading of the phone's clock, now by default, as the server's clock would have it. */
export const serverInstant = (phoneTime = Date.now()): Instant =>
  new Date(phoneTime + useSessionStore.getState().clockOffset).toISOString();

export function refreshToday(): void {
  useSessionStore.setState({ today: labDay(serverInstant()) });
}

/** The signed-in user, their lab and branches. Only for screens behind Sign in. */
export function useSession(): Session {
  const session = useSessionStore((state) => state.session);
  // A screen is drawn once more as it leaves after the session has ended.
  const [last, setLast] = useState(session);
  if (session && session !== last) setLast(session);
  const shown = session ?? last;
  if (!shown) throw new Error('This screen needs a signed-in user');
  return shown;
}

export const useCan = (permission: Permission): boolean =>
  useSessionStore(({ session }) => can(session?.user.roles ?? [], permission));

/** India's day by the server's clock, whatever the phone is set to. */
export const useToday = (): Day => useSessionStore((state) => state.today);

/** A screen's subtitle: the current branch, marked when the lab is only a demo. */
export function useBranchLabel(recordBranchId?: string): string {
  const { branch, branches, org } = useSession();
  const { name } = branches.find(({ id }) => id === recordBranchId) ?? branch;
  return org.demo ? `${name} · Demo` : name;
}

export function chooseBranch(branchId: string): void {
  const { session } = useSessionStore.getState();
  const branch = session?.branches.find(({ id }) => id === branchId);
  if (session && branch) useSessionStore.setState({ session: { ...session, branch } });
}
