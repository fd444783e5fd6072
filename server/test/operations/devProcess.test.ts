import { afterAll, describe, expect, it } from "vitest";

import { createTemporaryDatabase } from "../../dev/databases";
import { findFreePort } from "../../dev/ports";
import { createBearerClient, createHttpClient, getOutcome } from "../support/httpClient";
import { spawnNode, startServerProcess } from "../support/serverProcess";
import { buildFakeAppleCredential, buildFakeReceipt } from "../support/standInBuilders";

const DEV_ARGUMENTS = ["--no-deprecation", "--import", "tsx", "dev/main.ts"];

describe("on a database that does not exist yet", async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_PORT: String(await findFreePort()),
    INBOX_PORT: String(await findFreePort()),
  };
  const { url, stop } = await startServerProcess(DEV_ARGUMENTS, environment);
  const client = createHttpClient(url);
  const inbox = createHttpClient(`http://127.0.0.1:${environment.INBOX_PORT}`);
  afterAll(() => stop().then(database.drop));

  it("signs in with a code that reached the inbox over SMTP", async () => {
    const email = "ada@example.com";
    await client.post("/auth/magic-link", { email });
    await expect
      .poll(async () => (await inbox.get("/email")).body)
      .toMatchObject([{ to: [{ address: email }] }]);
    const [code] = (await inbox.get("/email")).body[0].text.match(/^\d{6}$/m);

    expect(getOutcome(await client.post("/auth/magic-link/verify", { email, code }))).toBe("200");
  });

  it("accepts the credential and the receipt of the app's stand-ins", async () => {
    const { body: session } = await client.post("/auth/apple", buildFakeAppleCredential("grace@example.com"));

    const { body } = await createBearerClient(url, session.token).post("/entitlement", buildFakeReceipt());

    expect(body).toMatchObject({ plan: "yearly", status: "trialing" });
  });

  it("lets the browser preview read an error response", async () => {
    const { status, headers } = await client.sendRequest("/sync", {
      headers: { Origin: "http://localhost:8081" },
    });

    expect([status, headers.get("Access-Control-Allow-Origin")]).toEqual([401, "*"]);
  });

  it("names the variable to set when a second one finds its port in use", async () => {
    const { port } = new URL(url);

    const { stderr } = await spawnNode(DEV_ARGUMENTS, { ...environment, PORT: port }).exit;

    expect(stderr).toBe(`Port ${port} is not available. Stop the program that uses it, or set PORT.\n`);
  });
});

it("names the address, without its password, when PostgreSQL cannot be reached", async () => {
  const host = `127.0.0.1:${await findFreePort()}`;

  const { exit } = spawnNode(DEV_ARGUMENTS, { DATABASE_URL: `postgres://ada:secret@${host}/earshape` });

  expect(await exit).toEqual({
    exitCode: 1,
    stderr:
      `Cannot use PostgreSQL at postgres://ada@${host}/earshape (connect ECONNREFUSED ${host}). Start PostgreSQL, ` +
      "or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/earshape in the environment or in server/.env.\n",
  });
});
