import { listCourseItems, type CourseItem } from "@/domain/access/courseAccess";
import { findNewAchievements } from "@/domain/achievements/achievements";
import type { EventPayload } from "@/domain/progress/events";
import { MAX_HEARTS } from "@/domain/progress/hearts";
import { markComplete, setPosition, START_POSITION } from "@/domain/progress/lessonProgress";
import { createMissedReviewItem } from "@/domain/progress/review";
import { applyEvents, EMPTY_TOTALS } from "@/domain/progress/totals";
import { createSeededRandom, pickItem } from "@/domain/random";
import type { SyncBatch } from "@/domain/sync/protocol";
import { PROFILE_KEY, type DrillRound, type Preset, type RecordContent } from "@/domain/sync/records";
import { createUuid } from "@/domain/sync/uuid";
import { createPatch } from "@/domain/synth/patch";
import { WAVETABLES, type PatchParams } from "@/domain/synth/patchParams";
import { addDays, formatTimestamp, getLocalDate, HOUR_MS } from "@/domain/time";
import { COURSE, getAct } from "@/src/data/course/course";
import { getLessonSummary } from "@/src/data/course/lessonIndex";
import { stampEvent, stampRecord } from "@/src/storage/localChanges";

import type { Learner } from "./learners";

type HistoryEntry = { event?: EventPayload; record?: RecordContent };

const PRESET_NAMES = ["Night Drive", "Rubber Bass", "Glass Pad", "Tin Whistle", "Warm Keys", "Slow Tide"];

function createSamplePatch(name: string): PatchParams {
  const random = createSeededRandom(name);
  return createPatch({
    osc1: { wavetable: pickItem(WAVETABLES, random), position: random() },
    filter: { cutoffHz: 800 + 6000 * random(), resonance: 0.5 * random() },
    ampEnv: { a: pickItem([0.005, 0.05, 0.4], random), r: pickItem([0.1, 0.4, 1.2], random) },
  });
}

function createPresetRecord(name: string, actId: number | null, timeMs: number): RecordContent {
  const value: Preset = {
    name,
    params: createSamplePatch(name),
    origin: actId === null ? "freeplay" : "checkpoint",
    actId,
    createdAt: formatTimestamp(timeMs),
    deleted: false,
  };
  return { type: "preset", key: createUuid(timeMs), value };
}

function createCompletionEntry(item: CourseItem, nowMs: number): HistoryEntry {
  if (item.kind === "lesson") {
    return {
      event: { type: "lessonCompleted", lessonId: item.lessonId, isPerfect: false },
      record: { type: "lessonProgress", key: item.lessonId, value: markComplete(undefined, nowMs) },
    };
  }
  return {
    event: { type: "checkpointPassed", actId: item.actId, isFirstTry: false },
    record: createPresetRecord(getAct(item.actId).checkpointName, item.actId, nowMs),
  };
}

function listCourseEntries(
  { lessonCount, isCheckpointOpen, stepIndex }: Learner,
  nowMs: number,
): HistoryEntry[] {
  const items = listCourseItems(COURSE);
  const nextLesson = items.filter((item) => item.kind === "lesson")[lessonCount];
  const completedItems = nextLesson ? items.slice(0, items.indexOf(nextLesson)) : items;
  if (isCheckpointOpen && completedItems.at(-1)?.kind === "checkpoint") completedItems.pop();

  const entries = completedItems.map((item) => createCompletionEntry(item, nowMs));
  if (nextLesson && stepIndex > 0) {
    const value = setPosition(undefined, { ...START_POSITION, stepIndex });
    entries.push({ record: { type: "lessonProgress", key: nextLesson.lessonId, value } });
  }
  return entries;
}

function listDailyEntries({ streakDays, daysSinceLastDaily }: Learner, nowMs: number): HistoryEntry[] {
  return Array.from({ length: streakDays }, (_, dayIndex) => {
    const date = addDays(getLocalDate(nowMs), -daysSinceLastDaily - dayIndex);
    return {
      event: { type: "dailyPassed", date, isFirstTry: false },
      record: { type: "dailyAttempt", key: date, value: { passed: true, tries: 2 } },
    };
  });
}

function createDrillEntry(round: DrillRound): HistoryEntry {
  const { skillId, correctCount, questionCount, completedAt } = round;
  return {
    event: { type: "drillCompleted", skillId, correctCount, questionCount },
    record: { type: "drillRound", key: createUuid(Date.parse(completedAt)), value: round },
  };
}

function listPresetNames({ presets }: Learner): string[] {
  if (typeof presets !== "number") return presets;
  return Array.from({ length: presets }, (_, index) => {
    const suffixNumber = Math.floor(index / PRESET_NAMES.length) + 1;
    return `${PRESET_NAMES[index % PRESET_NAMES.length]}${suffixNumber > 1 ? ` ${suffixNumber}` : ""}`;
  });
}

function listReviewStepIds({ dueReviews }: Learner): string[] {
  if (typeof dueReviews !== "number") return dueReviews;

  const stepIds: string[] = [];
  for (const lessonId of COURSE.modules.flatMap(({ lessonIds }) => lessonIds)) {
    if (stepIds.length >= dueReviews) break;
    stepIds.push(...getLessonSummary(lessonId).questions.map(({ stepId }) => stepId));
  }
  return stepIds.slice(0, dueReviews);
}

function listEntries(learner: Learner, nowMs: number): HistoryEntry[] {
  const { experienceLevel, reminderTime, heartCount } = learner;
  return [
    {
      record: {
        type: "profile",
        key: PROFILE_KEY,
        value: { experienceLevel, reminderTime, pushToken: null },
      },
    },
    ...listCourseEntries(learner, nowMs),
    ...listDailyEntries(learner, nowMs),
    ...learner.drillRounds.map(createDrillEntry),
    ...Array<HistoryEntry>(MAX_HEARTS - heartCount).fill({ event: { type: "heartLost" } }),
    ...listReviewStepIds(learner).map((key): HistoryEntry => ({
      record: { type: "reviewItem", key, value: createMissedReviewItem(nowMs) },
    })),
    ...listPresetNames(learner).map((name, index) => ({
      record: createPresetRecord(name, null, nowMs - (index + 1) * HOUR_MS),
    })),
  ];
}

/** Returns the events and records that `learner` would have written, with the achievements that they earn. */
export function createHistory(learner: Learner, nowMs: number): SyncBatch {
  const entries = listEntries(learner, nowMs);
  const events = entries.flatMap(({ event }) => (event ? stampEvent(event, nowMs) : []));
  const records = entries.flatMap(({ record }) => (record ? stampRecord(record, nowMs) : []));

  const recordCounts = { savedPatchCount: listPresetNames(learner).length, clearedReviewCount: 0 };
  const codes = findNewAchievements(applyEvents(EMPTY_TOTALS, events, nowMs), recordCounts);
  const unlockEvents = codes.map((code) => stampEvent({ type: "achievementUnlocked", code }, nowMs));
  return { events: [...events, ...unlockEvents], records };
}
