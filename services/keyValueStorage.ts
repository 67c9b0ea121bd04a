import AsyncStorage from "@react-native-async-storage/async-storage";

/** The part of AsyncStorage that the stores use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;
