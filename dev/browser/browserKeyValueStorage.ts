import { createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";
import type { KeyValueStorage } from "../../services/keyValueStorage";

const database = createStore("warmdown-storage", "values");

/** AsyncStorage uses localStorage in a browser, which is too small for a long journal. */
export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(database),
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  async multiGet(itemKeys) {
    const values = await getMany<string>(itemKeys, database);
    return itemKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, database),
  multiRemove: (itemKeys) => delMany(itemKeys, database),
};
