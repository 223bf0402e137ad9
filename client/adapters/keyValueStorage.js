import AsyncStorage from "@react-native-async-storage/async-storage";

const listKeys = async (keyPrefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

/** Stores JSON values. Android limits the whole store to 6 MB, so anything large belongs in a file. */
export const keyValueStorage = {
  getValue: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  setValue: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  deleteValue: (key) => AsyncStorage.removeItem(key),

  async listValues(keyPrefix) {
    const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
    // A key is listed without a value when its deletion is under way or was interrupted.
    return entries.filter(([, json]) => json !== null).map(([, json]) => JSON.parse(json));
  },

  async deleteValues(keyPrefix) {
    await Promise.all((await listKeys(keyPrefix)).map((key) => AsyncStorage.removeItem(key)));
  },
};
