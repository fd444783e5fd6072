import { NO_ENTITLEMENT, type Entitlement } from "@/domain/access/entitlement";
import { applyEvents, EMPTY_TOTALS } from "@/domain/progress/totals";
import { createUuid } from "@/domain/sync/uuid";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import type { Services } from "@/src/services/services";
import {
  openDeviceDatabase,
  readDeviceDocuments,
  writeDeviceDocuments,
  type StoredSession,
} from "@/src/storage/deviceDatabase";
import { saveLocalChanges } from "@/src/storage/localChanges";
import { deleteUserDatabase, openUserDatabase } from "@/src/storage/userDatabase";

import type { FakeBilling } from "../FakeBilling";
import { createHistory } from "./createHistory";
import { NEW_GUEST, SEEDED_LEARNERS, type Learner, type SeededLearnerName } from "./learners";

type SeedServices = Pick<Services, "clock" | "database" | "tokenStore"> & { billing?: FakeBilling };

function createYearlyEntitlement(nowMs: number): Entitlement {
  return {
    plan: "yearly",
    status: "active",
    currentPeriodEnd: formatTimestamp(nowMs + 365 * DAY_MS),
    willRenew: true,
    updatedAt: formatTimestamp(nowMs),
  };
}

/**
 * Replaces the device's current user with a named learner, or with one that overrides `NEW_GUEST`. The app reads
 * storage at launch, so mount or remount it afterwards.
 */
export async function seedLearner(
  { billing, clock, database, tokenStore }: SeedServices,
  description: SeededLearnerName | Partial<Learner>,
): Promise<void> {
  const learner: Learner = {
    ...NEW_GUEST,
    ...(typeof description === "string" ? SEEDED_LEARNERS[description] : description),
  };
  const nowMs = clock.getTimeMs();
  const session: StoredSession = learner.account
    ? { status: "account", user: learner.account.user }
    : { status: "guest", user: { id: createUuid(nowMs), email: null } };

  const deviceConnection = await openDeviceDatabase(database);
  const { session: previousSession } = await readDeviceDocuments(deviceConnection);
  if (previousSession) await deleteUserDatabase(database, previousSession.user.id);

  const history = createHistory(learner, nowMs);
  const totals = applyEvents(EMPTY_TOTALS, history.events, nowMs);
  await saveLocalChanges(await openUserDatabase(database, session.user.id), history, { totals });

  const storeEntitlement = learner.isPro ? createYearlyEntitlement(nowMs) : NO_ENTITLEMENT;
  await writeDeviceDocuments(deviceConnection, { session, storeEntitlement, pendingSignIn: null });
  await (learner.account ? tokenStore.setToken(learner.account.token) : tokenStore.clearToken());

  billing?.resetAccount();
  if (learner.isPro) billing?.changeSubscription(storeEntitlement);
}
