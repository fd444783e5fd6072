import { createRoute, z } from "@hono/zod-openapi";

import { defineErrorResponse, defineJsonResponse } from "./routeParts";

const pageResponse = {
  description: "The page that a browser shows when the link does not open the app.",
  content: { "text/html": { schema: z.string() } },
};

export const appLinkRoutes = {
  getAppleAppSiteAssociation: createRoute({
    method: "get",
    path: "/.well-known/apple-app-site-association",
    summary: "Let the iOS app open links under /app/",
    responses: {
      200: defineJsonResponse("Apple's associated domains file.", z.looseObject({})),
      default: defineErrorResponse("not_found"),
    },
  }),
  getAssetLinks: createRoute({
    method: "get",
    path: "/.well-known/assetlinks.json",
    summary: "Let the Android app open links under /app/",
    responses: {
      200: defineJsonResponse("Google's Digital Asset Links file.", z.array(z.looseObject({}))),
      default: defineErrorResponse("not_found"),
    },
  }),
  getSignInPage: createRoute({
    method: "get",
    path: "/app/sign-in",
    summary: "The emailed link. Its fragment holds `email` and `code`",
    responses: { 200: pageResponse },
  }),
  getAppleReturnPage: createRoute({
    method: "get",
    path: "/app/apple",
    summary: "The end of Apple's flow. Its fragment holds `state`, and `id_token` and `code` or `error`",
    responses: { 200: pageResponse },
  }),
};
