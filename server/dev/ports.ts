import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

export const LOOPBACK_ADDRESS = "127.0.0.1";

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function requireFreePort(variableName: string, port: number): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is not available. Stop the program that uses it, or set ${variableName}.`);
  });
}
