import AsyncStorage from "@react-native-async-storage/async-storage";

/** Stores JSON values. Android limits the whole store to 6 MB, so anything large belongs in a file. */
export const keyValueStorage = {
  getValue: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  setValue: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  deleteValue: (key) => AsyncStorage.removeItem(key),

  async listValues(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, json]) => JSON.parse(json));
  },
};
