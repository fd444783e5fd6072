import type { TokenStore } from "@/src/services/auth/tokenStore";

import { createMemoryStorage, createStoredValue, type StoredValue } from "./keyValueStorage";

/** Keeps the token unencrypted, for a browser and for tests, which have no keychain. */
export class FakeTokenStore implements TokenStore {
  private readonly token: StoredValue<string | null>;

  constructor(storage = createMemoryStorage()) {
    this.token = createStoredValue<string | null>(storage, "dev.sessionToken", null);
  }

  async getToken() {
    return this.token.get();
  }

  async setToken(token: string) {
    this.token.set(token);
  }

  async clearToken() {
    this.token.set(null);
  }
}
