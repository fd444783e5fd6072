import { MAX_PUSH_ENTRIES } from "../../../domain/sync/limits";
import { ApiError } from "../api/errors";
import { routes } from "../api/routes";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/appTypes";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";

export function registerSyncHandlers(app: App, dependencies: Dependencies): void {
  app.openapi(routes.pullChanges, async (context) => {
    const { since } = context.req.valid("query");
    return context.json(await pullChanges(dependencies, context.get("userId"), since), 200);
  });

  app.openapi(routes.pushChanges, async (context) => {
    const request = context.req.valid("json");
    const entryCount = request.events.length + request.records.length;
    if (entryCount > MAX_PUSH_ENTRIES) {
      const message = `events and records must have at most ${MAX_PUSH_ENTRIES} entries, got ${entryCount}`;
      throw new ApiError("payload_too_large", message);
    }
    return context.json({ results: await pushChanges(dependencies, context.get("userId"), request) }, 200);
  });
}
