import { createRoute, z } from "@hono/zod-openapi";

import { defineErrorResponse, defineJsonBody, SESSION_SECURITY } from "./routeParts";

export const accountRoutes = {
  linkGuest: createRoute({
    method: "post",
    path: "/auth/link",
    summary: "Attach a guest to this account",
    security: SESSION_SECURITY,
    request: { body: defineJsonBody(z.object({ guestId: z.guid() })) },
    responses: {
      204: { description: "The guest belongs to this account. A repeated request has the same result." },
      default: defineErrorResponse("unauthorized", "guest_already_linked"),
    },
  }),
  deleteAccount: createRoute({
    method: "delete",
    path: "/account",
    summary: "Delete the account, its data and its sign-in identities",
    security: SESSION_SECURITY,
    responses: {
      204: { description: "The account is deleted." },
      default: defineErrorResponse("unauthorized", "apple_not_configured"),
    },
  }),
};
