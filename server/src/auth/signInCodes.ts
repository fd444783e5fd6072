import { randomInt, timingSafeEqual } from "node:crypto";

import { eq, lte } from "drizzle-orm";

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from "../../../domain/account/credentials";
import type { Database, Transaction } from "../database/database";
import { signInCodes } from "../database/schema";
import type { Dependencies } from "../dependencies";
import { MAX_WRONG_CODE_ATTEMPTS } from "../limits";
import type { Keyring } from "./keyring";

export type EmailCredential = { email: string; code: string };

function hashCredential(keyring: Keyring, { email, code }: EmailCredential) {
  return { emailHash: keyring.hashText(email), codeHash: keyring.hashText(`${code} ${email}`) };
}

/** Returns a new code for `email`. It replaces any earlier one. */
export async function issueSignInCode({ database, keyring, clock }: Dependencies, email: string) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const row = {
    ...hashCredential(keyring, { email, code }),
    wrongAttemptCount: 0,
    expiresAt: new Date(clock.getTimeMs() + SIGN_IN_CODE_LIFETIME_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

/** The caller must commit for every result, so that a wrong attempt is counted. */
export async function consumeSignInCode(
  transaction: Transaction,
  { keyring, clock }: Dependencies,
  credential: EmailCredential,
): Promise<"consumed" | "wrong" | "expired"> {
  const { emailHash, codeHash } = hashCredential(keyring, credential);
  const matchesEmail = eq(signInCodes.emailHash, emailHash);

  // The lock makes concurrent attempts take turns, so they cannot share a code or exceed the attempt limit.
  const [row] = await transaction.select().from(signInCodes).where(matchesEmail).for("update");
  if (!row || row.expiresAt.getTime() <= clock.getTimeMs()) return "expired";
  if (row.wrongAttemptCount >= MAX_WRONG_CODE_ATTEMPTS) return "expired";

  if (!timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(codeHash))) {
    const wrongAttemptCount = row.wrongAttemptCount + 1;
    await transaction.update(signInCodes).set({ wrongAttemptCount }).where(matchesEmail);
    return "wrong";
  }
  await transaction.delete(signInCodes).where(matchesEmail);
  return "consumed";
}

export async function deleteSignInCode({ database, keyring }: Dependencies, email: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, keyring.hashText(email)));
}

export async function deleteExpiredSignInCodes(database: Database, nowMs: number): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(nowMs)));
}
