import { FakeTokenStore } from "@/dev/FakeTokenStore";
import { RATE_LIMITS } from "@/server/src/limits";
import { createEmail, startTestServer } from "@/server/test/support/testServer";
import { createApiClient, type ApiClient } from "@/src/services/api/apiClient";
import type { TokenStore } from "@/src/services/auth/tokenStore";
import { NOON_MS } from "@/test/builders/syncData";
import { FakeApi } from "@/test/fakes/FakeApi";
import { FakeClock } from "@/test/fakes/FakeClock";

export const PULL_PAGE_SIZE = 3;

type Backend = {
  createClient(tokenStore: TokenStore): ApiClient;
  readSignInCode(email: string): string;
  stop?(): Promise<void>;
};

async function startFakeBackend(clock: FakeClock): Promise<Backend> {
  const api = new FakeApi(clock);
  api.pullPageSize = PULL_PAGE_SIZE;
  return {
    createClient: (tokenStore) => api.createClient({ tokenStore }),
    readSignInCode: (email) => api.getLastCode(email),
  };
}

async function startRealBackend(clock: FakeClock): Promise<Backend> {
  const rateLimits = { codeRequestsPerAddress: RATE_LIMITS.codeRequestsPerAddress };
  const server = await startTestServer({ clock, rateLimits, pullPageSize: PULL_PAGE_SIZE });
  return { ...server, createClient: (tokenStore) => createApiClient({ baseUrl: server.url, tokenStore }) };
}

export const BACKENDS = [
  { name: "the fake", startBackend: startFakeBackend },
  { name: "the real server", startBackend: startRealBackend },
];

/** Runs a backend for the enclosing `describe`. Its clock is at `NOON` when each test starts. */
export function setUpBackend(startBackend: (clock: FakeClock) => Promise<Backend>) {
  const clock = new FakeClock(NOON_MS);
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend(clock);
  });
  beforeEach(() => clock.setTime(NOON_MS));
  afterAll(() => backend.stop?.());

  const createClient = (tokenStore = new FakeTokenStore()) => backend.createClient(tokenStore);

  async function requestCode(email = createEmail()) {
    await createClient().requestSignInCode(email);
    return { email, code: backend.readSignInCode(email) };
  }

  /** Returns a client that sends the new session's token. */
  async function signIn(email = createEmail()) {
    const { code } = await requestCode(email);
    const { token, user } = await createClient().verifySignInCode(email, code);
    const tokenStore = new FakeTokenStore();
    await tokenStore.setToken(token);
    return { ...createClient(tokenStore), user, email };
  }

  return { clock, createClient, requestCode, signIn };
}
