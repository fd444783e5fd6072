import { createHash, randomBytes } from "node:crypto";

import { eq, lte, sql } from "drizzle-orm";

import { DAY_MS } from "../../../domain/time";
import type { User } from "../account/users";
import type { Session } from "../api/authRoutes";
import type { Clock } from "../clock";
import type { Database, Transaction } from "../database/database";
import { sessions } from "../database/schema";
import { SESSION_LIFETIME_MS } from "../limits";

const TOKEN_BYTES = 32;
/** Using a session extends it at most this often, so that most requests only read its row. */
const RENEWAL_INTERVAL_MS = DAY_MS;

/** Resolves to the id of the token's user, or to null when the token is unknown or expired. */
export type SessionVerifier = (token: string) => Promise<string | null>;

/** A token has too much entropy to enumerate, so its hash needs no key. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export async function createSession(transaction: Transaction, user: User, nowMs: number): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const expiresAt = new Date(nowMs + SESSION_LIFETIME_MS);
  await transaction.insert(sessions).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() } };
}

export function createSessionVerifier(database: Database, clock: Clock): SessionVerifier {
  const selectSession = database
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session");

  return async (token) => {
    const tokenHash = hashToken(token);
    const [session] = await selectSession.execute({ tokenHash });
    const nowMs = clock.getTimeMs();
    if (!session || session.expiresAt.getTime() <= nowMs) return null;

    const expiresAt = new Date(nowMs + SESSION_LIFETIME_MS);
    if (expiresAt.getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session.userId;
  };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredSessions(database: Database, nowMs: number): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, new Date(nowMs)));
}
