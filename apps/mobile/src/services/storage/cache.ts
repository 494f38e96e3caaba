import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromBytes, inTurn, keepValue, readSlot, seal, slotOf } from './vault';

// In stored characters. Android allows about 2 MB an entry and 6 MB in all, and a browser 5 MB,
// so this leaves room for drafts.
const MAX_ENTRY = 1_500_000;
const MAX_TOTAL = 3_000_000;
const MAX_ENTRIES = 300;

/** Each entry's slot and size, oldest first. It is on the same shelf, so both are emptied together. */
type Index = [slot: string, size: number][];

const indexSlot = (): string => slotOf('cache', 'index');

async function indexWithout(slot: string): Promise<Index> {
  const stored = await readSlot(indexSlot());
  return (stored ? fromBytes<Index>(stored) : []).filter(([other]) => other !== slot);
}

/** Replaces or, given `null`, drops an entry. The oldest entries go to make room. */
export function writeCache(name: string, bytes: Uint8Array | null): Promise<void> {
  return inTurn(async () => {
    const slot = slotOf('cache', name);
    const sealed = bytes && (await seal(bytes));
    const fits = sealed !== null && sealed.length <= MAX_ENTRY;
    const index = await indexWithout(slot);
    if (fits) index.push([slot, sealed.length]);

    let room = MAX_TOTAL;
    const kept = index
      .slice(-MAX_ENTRIES)
      .reverse()
      .filter(([, size]) => (room -= size) >= 0)
      .reverse();
    const evicted = index.slice(0, index.length - kept.length).map(([old]) => old);
    await AsyncStorage.multiRemove([slot, ...evicted]);
    await keepValue(indexSlot(), kept);
    if (fits) await AsyncStorage.setItem(slot, sealed);
    // A screen works without its offline copy, so a full store is no reason to fail it.
  }).catch(() => undefined);
}

export const readCache = (name: string): Promise<Uint8Array | null> =>
  inTurn(() => readSlot(slotOf('cache', name))).catch(() => null);
