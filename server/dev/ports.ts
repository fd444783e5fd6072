import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/**
 * Below the range from which the system assigns port 0, so that no other socket takes a port before its use, and above
 * the ports that `fetch` refuses.
 */
const FREE_PORT_RANGE = { min: 10_100, max: 19_000 };
const MAX_PROBE_COUNT = 20;

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}

export async function findFreePort(): Promise<number> {
  const { min, max } = FREE_PORT_RANGE;
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const port = randomInt(min, max);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`None of ${MAX_PROBE_COUNT} random ports in [${min}, ${max}) is available`);
}

export async function requireFreePort(variableName: string, port: number): Promise<void> {
  if (!(await isPortFree(port)))
    throw new Error(`Port ${port} is not available. Stop the program that uses it, or set ${variableName}.`);
}
