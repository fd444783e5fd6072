import type { DrillRound, ExperienceLevel } from "@/domain/sync/records";
import { COURSE } from "@/src/data/course/course";
import type { ApiSession } from "@/src/services/api/apiClient";

export type Learner = {
  /** Null for a guest. */
  account: ApiSession | null;
  /** Null leaves the learner at onboarding. */
  experienceLevel: ExperienceLevel | null;
  reminderTime: string | null;
  isPro: boolean;
  /** Completed lessons, from the start of the course. Each paid 10 XP. */
  lessonCount: number;
  /** When `lessonCount` ends an act, leaves that act's checkpoint to do. Earlier checkpoints are always passed. */
  isCheckpointOpen: boolean;
  /** The saved step of the next lesson. With 0, that lesson has not been started. */
  stepIndex: number;
  heartCount: number;
  /** A count takes the course's first questions. */
  dueReviews: number | string[];
  /** The length of the last streak. */
  streakDays: number;
  daysSinceLastDaily: number;
  /** Free Play presets: their names, or how many to generate. */
  presets: number | string[];
  drillRounds: DrillRound[];
};

export const NEW_GUEST: Learner = {
  account: null,
  experienceLevel: "new",
  reminderTime: null,
  isPro: false,
  lessonCount: 0,
  isCheckpointOpen: false,
  stepIndex: 0,
  heartCount: 5,
  dueReviews: 0,
  streakDays: 0,
  daysSinceLastDaily: 1,
  presets: 0,
  drillRounds: [],
};

function countLessonsThroughAct(actId: number): number {
  return COURSE.modules
    .filter((courseModule) => courseModule.actId <= actId)
    .flatMap(({ lessonIds }) => lessonIds).length;
}

function createCheckpointLearner(actId: number): Partial<Learner> {
  return { isPro: true, lessonCount: countLessonsThroughAct(actId), isCheckpointOpen: true };
}

const COURSE_LESSON_COUNT = countLessonsThroughAct(COURSE.acts.length);

/** Each overrides `NEW_GUEST`. */
export const SEEDED_LEARNERS = {
  newGuest: {},
  midModule1: { lessonCount: 2, stepIndex: 3, heartCount: 4 },
  outOfHearts: { lessonCount: 1, heartCount: 0 },
  reviewsDue: { lessonCount: 4, heartCount: 2, dueReviews: 3 },
  proMidCourse: { isPro: true, lessonCount: 30, streakDays: 6, presets: 5, dueReviews: 2 },
  proProducer: { isPro: true, experienceLevel: "producer" },
  checkpoint1Open: createCheckpointLearner(1),
  checkpoint2Open: createCheckpointLearner(2),
  checkpoint3Open: createCheckpointLearner(3),
  checkpoint4Open: createCheckpointLearner(4),
  checkpoint5Open: createCheckpointLearner(5),
  checkpoint6Open: createCheckpointLearner(6),
  checkpoint7Open: createCheckpointLearner(7),
  lapsedStreak: { lessonCount: 4, streakDays: 12, daysSinceLastDaily: 3 },
  courseComplete: { isPro: true, lessonCount: COURSE_LESSON_COUNT, streakDays: 45, presets: 13 },
  largeAccount: {
    isPro: true,
    lessonCount: COURSE_LESSON_COUNT,
    streakDays: 3 * 365,
    // With the checkpoints' patches, My Patches has 2,000 entries.
    presets: 2000 - COURSE.acts.length,
  },
} satisfies Record<string, Partial<Learner>>;

export type SeededLearnerName = keyof typeof SEEDED_LEARNERS;

export const SEEDED_LEARNER_NAMES = Object.keys(SEEDED_LEARNERS) as SeededLearnerName[];
