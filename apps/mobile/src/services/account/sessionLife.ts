import type { Profile } from '@pathlab/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useConnection } from '@/stores/connection';
import { refreshToday, useSessionStore, type Session } from '@/stores/session';
import { secrets } from '../storage/secrets';
import { emptyShelf, fromBytes, inTurn, keepValue, readSlot, slotOf } from '../storage/vault';

interface StoredSession {
  session: Session;
  clockOffset: number;
  lastSyncAt: number | null;
}

export const NO_BRANCH = 'Your login has no branch. Ask your lab administrator to give it one.';

const TOKEN = 'token';
const sessionSlot = (): string => slotOf('session', 'current');
const wipes = new Set<() => unknown>();

/** Registers clean-up for whenever a session ends: Sign out, a 401, or five failed unlocks. */
export function onSessionEnd(wipe: () => unknown): void {
  wipes.add(wipe);
}

/** Forgets the token and the cache. Drafts stay, for the same user's return. */
export async function endSession(reason: string | null): Promise<void> {
  const { session } = useSessionStore.getState();
  const whose = session && { orgCode: session.org.code, username: session.user.username };
  useSessionStore.setState({
    token: null,
    session: null,
    ended: reason && whose ? { reason, ...whose } : null,
  });
  await Promise.allSettled([
    inTurn(() => secrets.remove(TOKEN)),
    inTurn(() => emptyShelf('session')),
    inTurn(() => emptyShelf('cache')),
    ...[...wipes].map(async (wipe) => wipe()),
  ]);
}

export function applyProfile({ user, org, branches, serverTime }: Profile): void {
  const { session: old } = useSessionStore.getState();
  const branch = branches.find(({ id }) => id === old?.branch.id) ?? branches[0];
  if (!branch) return void endSession(NO_BRANCH);
  useSessionStore.setState({
    // Screens are redrawn only if something has changed.
    session: replaceEqualDeep(old, { user, org, branches, branch }),
    clockOffset: Date.parse(serverTime) - Date.now(),
  });
  refreshToday();
}

export async function keepToken(token: string): Promise<void> {
  await inTurn(() => secrets.set(TOKEN, token));
  useSessionStore.setState({ token, ended: null });
}

export function keepSession(): void {
  const { session, clockOffset } = useSessionStore.getState();
  if (!session) return;
  const { lastSyncAt } = useConnection.getState();
  const stored: StoredSession = { session, clockOffset, lastSyncAt };
  // If this fails, the next start asks for a sign-in, and nothing is lost.
  inTurn(() => keepValue(sessionSlot(), stored)).catch(() => undefined);
}

export async function readStoredSession(): Promise<(StoredSession & { token: string }) | null> {
  const [token, stored] = await Promise.all([secrets.get(TOKEN), readSlot(sessionSlot())]);
  return token && stored ? { ...fromBytes<StoredSession>(stored), token } : null;
}

useSessionStore.subscribe((now, before) => {
  if (now.session !== before.session) keepSession();
});
