import { EMPTY_TOTALS, type Totals } from "@/domain/progress/totals";
import {
  EMPTY_PROFILE,
  PROFILE_KEY,
  type DailyAttempt,
  type DrillRound,
  type LessonProgress,
  type Profile,
  type RecordContent,
  type RecordType,
  type RecordValues,
  type ReviewItem,
} from "@/domain/sync/records";
import type { LocalDate } from "@/domain/time";
import { NO_CHALLENGE_DRAFTS, type ChallengeDrafts } from "@/src/storage/userDatabase";

export type ProgressState = {
  totals: Totals;
  /** By lesson id. */
  lessons: Record<string, LessonProgress>;
  /** By step id. */
  reviewItems: Record<string, ReviewItem>;
  /** The most recent dates only. */
  dailyAttempts: Record<LocalDate, DailyAttempt>;
  /** By round id. The most recent rounds of each skill only. */
  drillRounds: Record<string, DrillRound>;
  profile: Profile;
  /** Achievements that were unlocked on this device and have not been shown yet, oldest first. */
  uncelebratedCodes: string[];
  /** They stay on this device. */
  challengeDrafts: ChallengeDrafts;
};

export const INITIAL_PROGRESS_STATE: ProgressState = {
  totals: EMPTY_TOTALS,
  lessons: {},
  reviewItems: {},
  dailyAttempts: {},
  drillRounds: {},
  profile: EMPTY_PROFILE,
  uncelebratedCodes: [],
  challengeDrafts: NO_CHALLENGE_DRAFTS,
};

/** Returns `values` itself when no record has `type`, so that its subscribers do not render. */
function mergeValues<Type extends RecordType>(
  values: Record<string, RecordValues[Type]>,
  records: readonly RecordContent[],
  type: Type,
): Record<string, RecordValues[Type]> {
  const entries = records.filter((record) => record.type === type).map(({ key, value }) => [key, value]);
  return entries.length === 0 ? values : { ...values, ...Object.fromEntries(entries) };
}

export function applyProgressRecords(state: ProgressState, records: readonly RecordContent[]): ProgressState {
  return {
    ...state,
    lessons: mergeValues(state.lessons, records, "lessonProgress"),
    reviewItems: mergeValues(state.reviewItems, records, "reviewItem"),
    dailyAttempts: mergeValues(state.dailyAttempts, records, "dailyAttempt"),
    drillRounds: mergeValues(state.drillRounds, records, "drillRound"),
    profile: mergeValues({}, records, "profile")[PROFILE_KEY] ?? state.profile,
  };
}
