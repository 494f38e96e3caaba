import AsyncStorage from '@react-native-async-storage/async-storage';
import { readCache, writeCache } from './cache';
import { eraseVault, fromBytes, keepValue, openVault, readSlot, slotOf, slotsOn } from './vault';

beforeEach(async () => {
  await eraseVault();
  await openVault({ create: true });
});

const sizeOf = async (name) => (await readCache(name))?.length;

test('the oldest entries make room for new ones, and one that is too large is not kept', async () => {
  for (const name of ['a', 'b', 'c', 'a', 'd']) await writeCache(name, new Uint8Array(700_000));
  await writeCache('huge', new Uint8Array(1_200_000));
  const sizes = await Promise.all(['a', 'b', 'c', 'd', 'huge'].map(sizeOf));
  expect(sizes).toEqual([700_000, undefined, 700_000, 700_000, undefined]);
});

test('when the store is full, the cache gives way to a draft', async () => {
  await writeCache('a', new Uint8Array(10));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await keepValue(slotOf('drafts', 'one'), { typed: 'रक्त' });
  expect(await slotsOn('cache')).toEqual([]);
  expect(fromBytes(await readSlot(slotOf('drafts', 'one')))).toEqual({ typed: 'रक्त' });
});

test('a damaged entry reads as missing', async () => {
  await writeCache('a', new Uint8Array(10));
  const slot = slotOf('cache', 'a');
  await AsyncStorage.setItem(slot, `AAAA${(await AsyncStorage.getItem(slot)).slice(4)}`);
  expect(await readCache('a')).toBeNull();
});
