import { eq } from "drizzle-orm";

import { findOrCreateUser } from "../account/users";
import type { AppleCredential, Session } from "../api/authRoutes";
import { ApiError } from "../api/errors";
import { acquireLock, runInTransaction } from "../database/database";
import { appleIdentities, users } from "../database/schema";
import type { Dependencies } from "../dependencies";
import type { AppleSignIn } from "./appleSignIn";
import { createSession } from "./sessions";
import { consumeSignInCode, type EmailCredential } from "./signInCodes";

export async function signInWithCode(
  dependencies: Dependencies,
  credential: EmailCredential,
): Promise<Session> {
  const nowMs = dependencies.clock.getTimeMs();
  const result = await runInTransaction(dependencies.database, async (transaction) => {
    const codeResult = await consumeSignInCode(transaction, dependencies, credential);
    if (codeResult !== "consumed") return codeResult;

    const user = await findOrCreateUser(transaction, credential.email, nowMs);
    return createSession(transaction, user, nowMs);
  });

  if (result === "wrong") throw new ApiError("wrong_code", "code is not the one last sent to email");
  if (result === "expired") throw new ApiError("expired_code", "email has no usable code; request a new one");
  return result;
}

export function requireAppleSignIn({ appleSignIn }: Dependencies): AppleSignIn {
  if (!appleSignIn) throw new ApiError("apple_not_configured", "Sign in with Apple is not configured");
  return appleSignIn;
}

export async function signInWithApple(
  dependencies: Dependencies,
  credential: AppleCredential,
): Promise<Session> {
  const { database, keyring, clock } = dependencies;
  const appleSignIn = requireAppleSignIn(dependencies);
  const { subject, verifiedEmail, refreshToken } = await appleSignIn.verifyCredential(credential);
  const encryptedRefreshToken = await keyring.encryptText(refreshToken);

  return runInTransaction(database, async (transaction) => {
    // Without it, two concurrent first sign-ins with no address would create two users.
    await acquireLock(transaction, `apple subject ${subject}`);
    const [existing] = await transaction
      .select({ user: users })
      .from(appleIdentities)
      .innerJoin(users, eq(users.id, appleIdentities.userId))
      .where(eq(appleIdentities.subject, subject));
    const user = existing?.user ?? (await findOrCreateUser(transaction, verifiedEmail, clock.getTimeMs()));

    await transaction
      .insert(appleIdentities)
      .values({ subject, userId: user.id, encryptedRefreshToken })
      .onConflictDoUpdate({ target: appleIdentities.subject, set: { encryptedRefreshToken } });
    return createSession(transaction, user, clock.getTimeMs());
  });
}
