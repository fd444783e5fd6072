import { readdirSync, readFileSync } from "node:fs";

import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { expect, it } from "vitest";

import { APP_TYPES_FILE, OPENAPI_FILE, renderAppTypes, renderOpenApiDocument } from "../../scripts/apiFiles";
import { routes } from "../../src/api/routes";
import * as schema from "../../src/database/schema";
import { setUpServer } from "../support/fixtures";

const server = await setUpServer();

it("has an openapi.json that matches the routes", () => {
  expect(readFileSync(OPENAPI_FILE, "utf8"), "Run `npm run generate:api`").toBe(renderOpenApiDocument());
});

it("has app types that match openapi.json", async () => {
  const expectedTypes = await renderAppTypes(readFileSync(OPENAPI_FILE, "utf8"));

  expect(readFileSync(APP_TYPES_FILE, "utf8"), "Run `npm run generate:api`").toBe(expectedTypes);
});

it("serves exactly the routes that it documents", () => {
  const formatRoute = (route: { method: string; path: string }) =>
    `${route.method.toUpperCase()} ${route.path}`;

  const servedRoutes = server.app.routes.filter((route) => route.method !== "ALL");

  expect(new Set(servedRoutes.map(formatRoute))).toEqual(new Set(Object.values(routes).map(formatRoute)));
});

it("has a migration for every change to the schema", async () => {
  const metaDirectory = new URL("../../migrations/meta/", import.meta.url);
  const snapshotNames = readdirSync(metaDirectory).filter((name) => name.endsWith("_snapshot.json"));
  const lastSnapshot = JSON.parse(readFileSync(new URL(snapshotNames.sort().at(-1)!, metaDirectory), "utf8"));

  const statements = await generateMigration(lastSnapshot, generateDrizzleJson(schema));

  expect(statements, "Run `npm run generate:migration`").toEqual([]);
});
