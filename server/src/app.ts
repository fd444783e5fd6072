import { OpenAPIHono } from "@hono/zod-openapi";

import { registerAccountHandlers } from "./account/accountHandlers";
import { ApiError, describeValidationError } from "./api/errors";
import { routes } from "./api/routes";
import { registerAppLinkHandlers } from "./app-links/appLinkHandlers";
import { registerAuthHandlers } from "./auth/authHandlers";
import { createSessionVerifier } from "./auth/sessions";
import { registerBillingHandlers } from "./billing/billingHandlers";
import type { Dependencies } from "./dependencies";
import type { App, AppEnvironment } from "./http/appTypes";
import { createErrorHandler } from "./http/errorHandler";
import {
  limitBodySize,
  limitClientRate,
  limitJsonDepth,
  logRequests,
  requireSession,
  setResponseHeaders,
} from "./http/middleware";
import { createRateLimiters } from "./http/rateLimiters";
import { registerSyncHandlers } from "./sync/syncHandlers";

export function createApp(dependencies: Dependencies): App {
  const { database, clock, logger, trustedProxyCount } = dependencies;
  const limiters = createRateLimiters(dependencies);

  const app = new OpenAPIHono<AppEnvironment>({
    defaultHook(result) {
      if (!result.success) throw new ApiError("invalid_request", describeValidationError(result.error));
    },
  });
  app.onError(createErrorHandler(logger));
  app.notFound(() => {
    throw new ApiError("not_found", "No route has this method and path");
  });

  app.use(logRequests(logger), setResponseHeaders, limitClientRate(limiters, trustedProxyCount));
  const sessionMiddleware = requireSession(createSessionVerifier(database, clock), limiters);
  for (const route of Object.values(routes)) {
    if ("security" in route) app.on(route.method, route.path, sessionMiddleware);
  }
  app.use(limitBodySize, limitJsonDepth);

  registerAuthHandlers(app, dependencies, limiters);
  registerAccountHandlers(app, dependencies, limiters);
  registerSyncHandlers(app, dependencies);
  registerBillingHandlers(app, dependencies, limiters);
  registerAppLinkHandlers(app, dependencies);
  app.openapi(routes.checkHealth, async (context) => {
    await database.execute("SELECT 1");
    return context.json({ status: "ok" as const }, 200);
  });
  return app;
}
