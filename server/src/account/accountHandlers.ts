import { eq } from "drizzle-orm";

import { ApiError } from "../api/errors";
import { routes } from "../api/routes";
import type { Database } from "../database/database";
import { guestLinks } from "../database/schema";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/appTypes";
import type { RateLimiters } from "../http/rateLimiters";
import { deleteAccount } from "./deleteAccount";

async function linkGuest(database: Database, userId: string, guestId: string): Promise<void> {
  await database.insert(guestLinks).values({ guestId, userId }).onConflictDoNothing();
  const [link] = await database.select().from(guestLinks).where(eq(guestLinks.guestId, guestId));
  if (link?.userId !== userId)
    throw new ApiError("guest_already_linked", "guestId belongs to another account");
}

export function registerAccountHandlers(app: App, dependencies: Dependencies, limiters: RateLimiters): void {
  app.openapi(routes.linkGuest, async (context) => {
    await linkGuest(dependencies.database, context.get("userId"), context.req.valid("json").guestId);
    return context.body(null, 204);
  });

  app.openapi(routes.deleteAccount, async (context) => {
    await deleteAccount(dependencies, limiters, context.get("userId"));
    return context.body(null, 204);
  });
}
