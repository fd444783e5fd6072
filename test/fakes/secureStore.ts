// Replaces expo-secure-store: jest.mock("expo-secure-store", () => jest.requireActual("@/test/fakes/secureStore")).

const items = new Map<string, string>();

beforeEach(() => items.clear());

export async function getItemAsync(key: string) {
  return items.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  items.set(key, value);
}

export async function deleteItemAsync(key: string) {
  items.delete(key);
}
