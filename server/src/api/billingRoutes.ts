import { createRoute, z } from "@hono/zod-openapi";

import {
  ENTITLEMENT_PLANS,
  ENTITLEMENT_STATUSES,
  type Entitlement,
} from "../../../domain/access/entitlement";
import { defineErrorResponse, defineJsonBody, defineJsonResponse, SESSION_SECURITY } from "./routeParts";

const entitlementSchema = z
  .object({
    plan: z.enum(ENTITLEMENT_PLANS),
    status: z.enum(ENTITLEMENT_STATUSES),
    currentPeriodEnd: z.iso.datetime().nullable(),
    willRenew: z.boolean(),
    updatedAt: z.iso.datetime(),
  })
  .openapi("Entitlement") satisfies z.ZodType<Entitlement>;

const receiptSchema = z
  .discriminatedUnion("store", [
    z.object({ store: z.literal("apple"), signedTransaction: z.string().min(1).max(32_768) }),
    z.object({ store: z.literal("google"), purchaseToken: z.string().min(1).max(2048) }),
  ])
  .openapi("Receipt");

export type Receipt = z.infer<typeof receiptSchema>;

const entitlementResponse = defineJsonResponse("The account's entitlement.", entitlementSchema);
const notificationResponses = {
  204: { description: "The subscription is up to date, or no account has it." },
  default: defineErrorResponse("invalid_notification", "store_not_configured"),
};

export const billingRoutes = {
  getEntitlement: createRoute({
    method: "get",
    path: "/entitlement",
    summary: "Read the entitlement, asking the store again if its period has ended",
    security: SESSION_SECURITY,
    responses: { 200: entitlementResponse, default: defineErrorResponse("unauthorized") },
  }),
  submitReceipt: createRoute({
    method: "post",
    path: "/entitlement",
    summary: "Verify a receipt with its store and move the subscription to this account",
    security: SESSION_SECURITY,
    request: { body: defineJsonBody(receiptSchema) },
    responses: {
      200: entitlementResponse,
      default: defineErrorResponse("unauthorized", "invalid_receipt", "store_not_configured"),
    },
  }),
  receiveAppleNotification: createRoute({
    method: "post",
    path: "/notifications/apple",
    summary: "Receive an App Store Server Notification, version 2",
    request: { body: defineJsonBody(z.object({ signedPayload: z.string() })) },
    responses: notificationResponses,
  }),
  receiveGoogleNotification: createRoute({
    method: "post",
    path: "/notifications/google",
    summary: "Receive a Google Play notification as an authenticated Pub/Sub push",
    request: { body: defineJsonBody(z.object({ message: z.object({ data: z.string() }) })) },
    responses: notificationResponses,
  }),
};
