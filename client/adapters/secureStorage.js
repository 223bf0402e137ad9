import * as SecureStore from "expo-secure-store";

// The default accessibility makes values unreadable while the phone is locked, which would stop uploads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores small JSON values in the iOS keychain or the Android keystore. */
export const secureStorage = {
  getValue: async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS)),
  setValue: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  deleteValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
