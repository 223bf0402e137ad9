/**
 * A Map whose `set` and `delete` may return a promise that resolves when the change is durable.
 * @typedef {Pick<Map<string, unknown>, "get" | "has" | "keys" | "set" | "delete">} PersistentMap
 */

/** A fake of the keyValueStorage and secureStorage adapters. */
export function createFakeStorage(map) {
  const readValue = (key) => JSON.parse(map.get(key) ?? "null");
  const listKeys = (keyPrefix) => [...map.keys()].filter((key) => key.startsWith(keyPrefix));
  return {
    getValue: async (key) => readValue(key),
    setValue: async (key, value) => void (await map.set(key, JSON.stringify(value))),
    deleteValue: async (key) => void (await map.delete(key)),
    listValues: async (keyPrefix) => listKeys(keyPrefix).map(readValue),
    deleteValues: async (keyPrefix) => void (await Promise.all(listKeys(keyPrefix).map((key) => map.delete(key)))),
  };
}
