import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

import { SECOND_MS } from "../../../domain/time";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** Longer than a load balancer's usual 60 s, so that it never reuses a connection that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  close(): Promise<void>;
}

/** Listens on every interface unless `host` is given. Port 0 selects a free port. */
export async function startHttpServer(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch) as RequestListener,
  );
  await once(server.listen(address), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `close` ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
