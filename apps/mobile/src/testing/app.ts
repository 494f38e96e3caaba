import { FAKE_ADDRESS, FAKE_PASSWORD, startFakeLab } from '@pathlab/fake';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, renderRouter, waitFor } from 'expo-router/testing-library';
import { join } from 'node:path';
import { endSession } from '@/services/account/sessionLife';
import { signIn } from '@/services/account/signIn';
import { queryClient } from '@/services/reads/queryClient';
import { inTurn } from '@/services/storage/vault';
import { useConnection } from '@/stores/connection';
import { useDrafts } from '@/stores/drafts';
import { useLock } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';
import { phone } from './phone';

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
export { phone };

/** The lab that the app talks to. Importing this file starts it, and each test gets it fresh. */
export const lab = startFakeLab();

process.env.EXPO_PUBLIC_SERVER_URL = FAKE_ADDRESS;
globalThis.fetch = lab.transport;
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setScheduler(queueMicrotask);

// Replies come from another thread at any moment, so they cannot be wrapped in act().
const report = console.error;
console.error = (...args) => /not wrapped in act|overlapping act/.test(args[0]) || report(...args);

/** Forgets what a killed app would forget, and leaves storage alone. */
async function kill() {
  cleanup();
  await inTurn(async () => undefined);
  for (const store of [useSessionStore, useConnection, useDrafts, useLock]) {
    store.setState(store.getInitialState(), true);
  }
  queryClient.clear();
}

/** A cold start of the real routes, on whatever the phone has stored. */
export async function launchApp(url = '/') {
  await kill();
  const app = renderRouter(join(__dirname, '../app'), { initialUrl: url });
  jest.useRealTimers();
  await waitFor(() => expect(useSessionStore.getState().ready).toBe(true));
  await act(async () => undefined);
  return app;
}

/** Signs the app in without drawing it. */
export async function startSession(username, orgCode = 'DEMO') {
  await kill();
  await signIn(FAKE_ADDRESS, { orgCode, username, password: FAKE_PASSWORD });
}

/** Opens the app at `url`, signed in as one of a demo lab's users. */
export async function renderApp(username, url = '/', orgCode = 'DEMO') {
  await startSession(username, orgCode);
  return launchApp(url);
}

let used = false;

beforeEach(async () => {
  // This also waits for the server's first start, which would use up a request's 15 seconds.
  await (used ? lab.reset() : lab.sql('select 1'));
  used = true;
});

afterEach(async () => {
  jest.useRealTimers();
  cleanup();
  await endSession(null);
  await kill();
  await AsyncStorage.clear();
  phone.secureStore.clear();
  phone.files.clear();
  phone.shared = [];
  phone.biometrics = { enrolled: false, matches: true };
});

afterAll(() => lab.close());
