import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { onTestFinished } from "vitest";

import { LOOPBACK_ADDRESS } from "../../dev/ports";

/** Forwards connections to PostgreSQL, so that a test can cause an outage without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");
  onTestFinished(() => void server.close());

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    beginOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
