import { exec, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { findFreePort, LOOPBACK_ADDRESS } from "../../dev/ports";
import { PUBLIC_URL } from "./testServer";

export const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const POLL_INTERVAL_MS = 50;

type Environment = Record<string, string>;

export async function buildServer(): Promise<void> {
  await promisify(exec)("npm run build", { cwd: SERVER_DIRECTORY });
}

/** The smallest valid configuration. Nothing listens at its SMTP address. */
export async function createProductionEnvironment(databaseUrl: string): Promise<Environment> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL,
    SECRET_KEY: "a-test-key-with-at-least-32-characters",
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${await findFreePort()}`,
    MAIL_FROM: "Earshape <sign-in@earshape.test>",
    TRUSTED_PROXY_COUNT: "1",
  };
}

/** The process inherits only the variables that node-postgres reads, so a shell's settings cannot affect it. */
export function spawnNode(nodeArguments: string[], environment: Environment) {
  const inheritedVariables = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|USER$)/.test(name));
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...Object.fromEntries(inheritedVariables), ...environment },
    stdio: ["ignore", "ignore", "pipe"],
  });
  let stderr = "";
  child.stderr.on("data", (chunk) => (stderr += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, stderr }));
  return { child, exit };
}

/** Runs Node with a free PORT, and resolves when its /health route responds. */
export async function startServerProcess(nodeArguments: string[], environment: Environment) {
  const port = await findFreePort();
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const { child, exit } = spawnNode(nodeArguments, { ...environment, PORT: String(port) });

  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`The server exited at start: ${(await exit).stderr}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  function stopProcess(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return exit;
  }
  return { url, stop: stopProcess };
}
