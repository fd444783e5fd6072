import { createRoute, z } from "@hono/zod-openapi";

import { accountRoutes } from "./accountRoutes";
import { appLinkRoutes } from "./appLinkRoutes";
import { authRoutes } from "./authRoutes";
import { billingRoutes } from "./billingRoutes";
import { defineErrorResponse, defineJsonResponse } from "./routeParts";
import { syncRoutes } from "./syncRoutes";

/** Every route, by operation id. */
export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...billingRoutes,
  ...appLinkRoutes,
  checkHealth: createRoute({
    method: "get",
    path: "/health",
    summary: "Check that this instance can reach PostgreSQL",
    responses: {
      200: defineJsonResponse("The instance is ready.", z.object({ status: z.literal("ok") })),
      default: defineErrorResponse(),
    },
  }),
};
