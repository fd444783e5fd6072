import { eq } from "drizzle-orm";

import { requireAppleSignIn } from "../auth/signIn";
import { deleteSignInCode } from "../auth/signInCodes";
import { appleIdentities, users } from "../database/schema";
import type { Dependencies } from "../dependencies";
import type { RateLimiters } from "../http/rateLimiters";

async function revokeAppleIdentities(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, keyring, logger } = dependencies;
  const identities = await database.select().from(appleIdentities).where(eq(appleIdentities.userId, userId));

  for (const identity of identities) {
    const refreshToken = await keyring.decryptText(identity.encryptedRefreshToken);
    if (refreshToken) await requireAppleSignIn(dependencies).revokeRefreshToken(refreshToken);
    else logger.warn({ userId }, "An Apple refresh token predates SECRET_KEY and cannot be revoked");
  }
}

/** The user's row goes last: if an earlier step fails, the session is still valid and the app can retry. */
export async function deleteAccount(
  dependencies: Dependencies,
  limiters: RateLimiters,
  userId: string,
): Promise<void> {
  const { database } = dependencies;
  await revokeAppleIdentities(dependencies, userId);

  // These rows are keyed by a hash, so no foreign key cascades to them.
  const [user] = await database.select({ email: users.email }).from(users).where(eq(users.id, userId));
  if (user?.email) {
    await deleteSignInCode(dependencies, user.email);
    await limiters.codeRequestsPerAddress.resetCount(user.email);
    await limiters.dailyCodeRequestsPerAddress.resetCount(user.email);
  }
  await limiters.receiptsPerUser.resetCount(userId);

  await database.delete(users).where(eq(users.id, userId));
}
