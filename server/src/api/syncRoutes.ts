import { createRoute, z } from "@hono/zod-openapi";

import { MAX_PUSH_ENTRIES } from "../../../domain/sync/limits";
import { totalsSchema } from "./eventSchemas";
import { syncRecordSchema } from "./recordSchemas";
import { defineErrorResponse, defineJsonBody, defineJsonResponse, SESSION_SECURITY } from "./routeParts";

/** Documents the entries' schema without enforcing it, because one invalid entry must not fail the request. */
function defineEntryList(schemaName: string) {
  return z.array(z.unknown()).openapi({ items: { $ref: `#/components/schemas/${schemaName}` } });
}

const pushRequestSchema = z
  .object({ events: defineEntryList("ProgressEvent"), records: defineEntryList("SyncRecord") })
  .describe(`At most ${MAX_PUSH_ENTRIES} events and records together.`)
  .openapi("PushRequest");

const pushResultSchema = z
  .discriminatedUnion("status", [
    z.object({ id: z.string(), status: z.literal("accepted"), record: syncRecordSchema.optional() }),
    z.object({ id: z.string(), status: z.literal("rejected"), reason: z.string() }),
  ])
  .describe("`id` is an event's `id` or a record's `entryId`. `record` is the version that is now stored.")
  .openapi("PushResult");

const pushResponseSchema = z.object({ results: z.array(pushResultSchema) }).openapi("PushResponse");

const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    totals: totalsSchema,
    revision: z.int().describe("The `since` of the next pull."),
    hasMore: z.boolean(),
  })
  .openapi("PullResponse");

const sinceSchema = z.coerce.number().int().min(0).default(0).openapi({ type: "integer", minimum: 0 });

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const syncRoutes = {
  pullChanges: createRoute({
    method: "get",
    path: "/sync",
    summary: "Read the totals and one page of the records that changed after a revision",
    security: SESSION_SECURITY,
    request: { query: z.object({ since: sinceSchema }) },
    responses: {
      200: defineJsonResponse("Records in the order in which they changed.", pullResponseSchema),
      default: defineErrorResponse("unauthorized"),
    },
  }),
  pushChanges: createRoute({
    method: "post",
    path: "/sync",
    summary: "Apply queued events and records in one transaction, each at most once",
    security: SESSION_SECURITY,
    request: { body: defineJsonBody(pushRequestSchema) },
    responses: {
      200: defineJsonResponse("One result for each event, then one for each record.", pushResponseSchema),
      default: defineErrorResponse("unauthorized", "payload_too_large"),
    },
  }),
};
