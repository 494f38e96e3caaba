import { del, get, set } from 'idb-keyval';

/** A browser has no keychain. IndexedDB at least keeps the key apart from what it encrypts. */
export const secrets = {
  get: async (name: string): Promise<string | null> => (await get<string>(name)) ?? null,
  set: (name: string, value: string): Promise<void> => set(name, value),
  remove: (name: string): Promise<void> => del(name),
};
