import * as SecureStore from 'expo-secure-store';

// Keeps the entries out of iCloud Keychain and of a backup restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain on iOS and the Keystore on Android. */
export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
  set: (name: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
