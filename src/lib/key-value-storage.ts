/** The part of MMKV that the app uses. Each write is atomic and survives a kill. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

export function listKeys(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(prefix));
}
