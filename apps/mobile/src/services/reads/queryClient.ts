import { concatBytes } from '@noble/hashes/utils.js';
import { ApiError, endpoints, type Endpoint, type EndpointName } from '@pathlab/contract';
import { hashKey, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { afterPaint } from '@/lib/afterPaint';
import { useSessionStore, type Session } from '@/stores/session';
import { onSessionEnd } from '../account/sessionLife';
import { readCache, writeCache } from '../storage/cache';
import { emptyShelf, fromBytes, inTurn, toBytes } from '../storage/vault';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export type ReadKey = readonly [name: EndpointName, request: object, shape: 'one' | 'pages'];

// A stored copy is a line of JSON, followed by the bytes of the file if it is one.
const NEW_LINE = 10;

const cacheName = (key: QueryKey): string =>
  hashKey([useSessionStore.getState().session?.user.id, key]);

function store(key: QueryKey, value: unknown): void {
  const { bytes, ...data } = value as { bytes?: Uint8Array };
  const line = toBytes({ data, updatedAt: Date.now() });
  const copy = concatBytes(line, Uint8Array.of(NEW_LINE), bytes ?? new Uint8Array());
  void writeCache(cacheName(key), copy);
}

async function restore(key: QueryKey): Promise<void> {
  const name = cacheName(key);
  const missing = (): boolean => queryClient.getQueryData(key) === undefined;
  const copy = missing() ? await readCache(name) : null;
  if (!copy || !missing() || name !== cacheName(key)) return;
  const end = copy.indexOf(NEW_LINE);
  const { data, updatedAt } = fromBytes<{ data: object; updatedAt: number }>(copy.subarray(0, end));
  const bytes = copy.slice(end + 1);
  queryClient.setQueryData(key, bytes.length > 0 ? { ...data, bytes } : data, { updatedAt });
}

/** The server said no, so what it gave earlier may be shown no longer. */
export const isRefusal = (error: ApiError): boolean =>
  error.status >= 400 && error.status < 500 && error.code !== 'rate_limited';

export const queryClient = new QueryClient({
  // Being offline is found out by trying, and the connection's own check does the retrying.
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
  queryCache: new QueryCache({
    onSuccess: (data, query) => store(query.queryKey, data),
    onError(error, query) {
      if (!isRefusal(error)) return;
      query.setState({ data: undefined, dataUpdatedAt: 0 });
      void writeCache(cacheName(query.queryKey), null);
    },
  }),
});

onSessionEnd(() => queryClient.clear());

const rightsOf = ({ user }: Session): string => hashKey([user.roles, user.branchIds]);

// What was read under other roles or branches may hold more than the user may now see.
useSessionStore.subscribe(({ session }, { session: before }) => {
  if (!session || !before || rightsOf(session) === rightsOf(before)) return;
  void inTurn(() => emptyShelf('cache')).finally(() => queryClient.resetQueries());
});

/** Shows the stored copy first and while `load` runs, and leaves it on show if that fails. */
export async function loadOverCopy<T>(key: QueryKey, load: () => Promise<T>): Promise<T> {
  if (queryClient.getQueryData(key) !== undefined) await afterPaint();
  const restoring = restore(key);
  try {
    return await load();
  } catch (error) {
    await restoring;
    throw error;
  }
}

/** Reloads what is on screen now, and everything else when it is next shown. */
export const refreshReads = (): Promise<void> => queryClient.invalidateQueries();

type Ids = Record<string, unknown>;

/** A write that replies with a whole record stands in for that record's own read. */
export async function showWrite(name: EndpointName, reply: unknown, params?: Ids): Promise<void> {
  const ids: Ids = { ...params, ...(reply as Ids) };
  for (const [readName, read] of Object.entries<Endpoint>(endpoints)) {
    const idName = /:(\w+)$/.exec(read.path)?.[1];
    if (read.method !== 'GET' || read.reply !== endpoints[name].reply || !idName) continue;
    const queryKey = [readName, { params: { [idName]: ids[idName] } }, 'one'];
    // A read that set out before the write would bring the old record back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reply);
    store(queryKey, reply);
  }
  void refreshReads();
}
