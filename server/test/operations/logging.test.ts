import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { setUpServer } from "../support/fixtures";

const server = await setUpServer();

it("logs a request's route, status and user, and nothing else about it", async () => {
  const learner = await server.signIn();

  await learner.get("/sync?since=0&email=ada@example.com");

  expect(JSON.parse(server.logLines.at(-1)!)).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    msg: "Request completed",
    method: "GET",
    route: "/sync",
    status: 200,
    userId: learner.user.id,
    durationMs: expect.any(Number),
  });
});

it("logs no address, code or token during sign-in", async () => {
  const learner = await server.signIn("grace@example.com");
  await learner.get("/unknown/grace@example.com");

  const secrets = [
    "grace@",
    "127.0.0.1",
    `\\b${server.readSignInCode("grace@example.com")}\\b`,
    learner.token,
  ];
  expect(server.logLines.join("")).not.toMatch(new RegExp(secrets.join("|")));
});

it("logs a failed query's SQLSTATE without its parameters", async () => {
  const { database, logger } = server.dependencies;
  const error = await database.execute(sql`SELECT ${"ada@example.com"}::uuid`).catch((cause) => cause);

  logger.error({ error }, "Query failed");

  expect(server.logLines.at(-1)).toContain('"code":"22P02"');
  expect(server.logLines.at(-1)).not.toContain("ada@");
});

it("keeps the message of an unexpected error out of the response and the log", async () => {
  const mailer = { sendMail: () => Promise.reject(new TypeError("Cannot mail ada@example.com")) };
  const instance = await server.startInstance({ mailer });

  const { body } = await instance.post("/auth/magic-link", { email: "ada@example.com" });

  expect(body).toEqual({ error: { code: "internal_error", message: "Unexpected error" } });
  expect(instance.logLines.join("")).not.toContain("ada@");
});
