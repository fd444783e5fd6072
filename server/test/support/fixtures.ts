import { afterAll, beforeEach, onTestFinished } from "vitest";

import { START_TIME } from "./TestClock";
import { startTestServer, type TestServerOptions } from "./testServer";

/** Starts the server that a test file shares. Each test begins at `START_TIME` and signs in its own users. */
export async function setUpServer(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(server.stop);

  /** Starts another instance on the same database, for the length of one test. */
  async function startInstance(overrides: TestServerOptions = {}) {
    const { clock, databaseUrl } = server;
    const instance = await startTestServer({ ...options, clock, databaseUrl, ...overrides });
    onTestFinished(instance.stop);
    return instance;
  }
  return { ...server, startInstance };
}
