import { OpenAPIHono } from "@hono/zod-openapi";
import openapiTypescript, { astToString } from "openapi-typescript";

import packageJson from "../package.json";
import { progressEventSchema } from "../src/api/eventSchemas";
import { routes } from "../src/api/routes";

export const OPENAPI_FILE = new URL("../openapi.json", import.meta.url);
export const APP_TYPES_FILE = new URL("../../src/services/api/apiTypes.generated.ts", import.meta.url);

export function renderOpenApiDocument(): string {
  const app = new OpenAPIHono();
  app.openAPIRegistry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  app.openAPIRegistry.register("ProgressEvent", progressEventSchema);
  for (const [operationId, route] of Object.entries(routes)) {
    app.openAPIRegistry.registerPath({ operationId, ...route });
  }

  const document = app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Earshape API", version: packageJson.version },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

export async function renderAppTypes(openApiDocument: string): Promise<string> {
  const header = "// Generated from server/openapi.json by `npm run generate:api`. Do not edit.";
  return `${header}\n\n${astToString(await openapiTypescript(openApiDocument))}`;
}
