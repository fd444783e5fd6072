/** The part of `localStorage` with which a stand-in keeps its state across a reload. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
  };
}

export type StoredValue<Value> = { get(): Value; set(value: Value): void };

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  const json = storage.getItem(key);
  let currentValue: Value = json ? JSON.parse(json) : defaultValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      storage.setItem(key, JSON.stringify(value));
    },
  };
}
