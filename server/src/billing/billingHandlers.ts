import { routes } from "../api/routes";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/appTypes";
import { parseBearerToken } from "../http/middleware";
import type { RateLimiters } from "../http/rateLimiters";
import { getEntitlement, processNotification, redeemReceipt } from "./entitlements";

export function registerBillingHandlers(app: App, dependencies: Dependencies, limiters: RateLimiters): void {
  app.openapi(routes.getEntitlement, async (context) => {
    return context.json(await getEntitlement(dependencies, context.get("userId")), 200);
  });

  app.openapi(routes.submitReceipt, async (context) => {
    const userId = context.get("userId");
    await limiters.receiptsPerUser.countRequest(userId);
    return context.json(await redeemReceipt(dependencies, userId, context.req.valid("json")), 200);
  });

  app.openapi(routes.receiveAppleNotification, async (context) => {
    await processNotification(dependencies, "apple", { payload: context.req.valid("json").signedPayload });
    return context.body(null, 204);
  });

  app.openapi(routes.receiveGoogleNotification, async (context) => {
    await processNotification(dependencies, "google", {
      payload: context.req.valid("json").message.data,
      bearerToken: parseBearerToken(context.req.header("authorization")),
    });
    return context.body(null, 204);
  });
}
