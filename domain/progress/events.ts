import type { LocalDate, Timestamp } from "../time";

export type EventPayload =
  | { type: "lessonCompleted"; lessonId: string; isPerfect: boolean }
  | { type: "checkpointPassed"; actId: number; isFirstTry: boolean }
  | { type: "dailyPassed"; date: LocalDate; isFirstTry: boolean }
  | { type: "placementPassed"; actId: number }
  | { type: "drillCompleted"; skillId: string; correctCount: number; questionCount: number }
  | { type: "achievementUnlocked"; code: string }
  | { type: "heartLost" }
  | { type: "heartRestored" };

/** An immutable fact about a learner. `id` is a client UUID, which the server applies once. */
export type ProgressEvent = EventPayload & { id: string; occurredAt: Timestamp };
