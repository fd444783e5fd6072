export type AchievementMetric =
  | "lessonCount"
  | "perfectLessonCount"
  | "checkpointCount"
  | "firstTryCount"
  | "dailyCount"
  | "longestStreak"
  | "savedPatchCount"
  | "clearedReviewCount"
  | "drillRoundCount"
  | "perfectDrillCount"
  | "level";

/** An achievement unlocks when its `metric` reaches `target`. */
export type AchievementDefinition = {
  title: string;
  description: string;
  /** A FontAwesome 6 solid icon name. */
  icon: string;
  metric: AchievementMetric;
  target: number;
};

/** In display order. The codes are stored and synced, so they must not change. */
export const ACHIEVEMENTS = {
  firstSound: {
    title: "First Sound",
    description: "Finish your first lesson.",
    icon: "wave-square",
    metric: "lessonCount",
    target: 1,
  },
  perfectLesson: {
    title: "Perfect",
    description: "Finish a lesson without missing a question.",
    icon: "star",
    metric: "perfectLessonCount",
    target: 1,
  },
  streak7: {
    title: "7 Days",
    description: "Pass the Daily Patch seven days in a row.",
    icon: "fire",
    metric: "longestStreak",
    target: 7,
  },
  firstCheckpoint: {
    title: "Act 1",
    description: "Build your first checkpoint patch.",
    icon: "flag",
    metric: "checkpointCount",
    target: 1,
  },
  firstPatch: {
    title: "First Patch",
    description: "Save a patch of your own in Free Play.",
    icon: "floppy-disk",
    metric: "savedPatchCount",
    target: 1,
  },
  firstTry: {
    title: "First Try",
    description: "Match a Daily Patch or a checkpoint on your first try.",
    icon: "bullseye",
    metric: "firstTryCount",
    target: 1,
  },
  sharpEars: {
    title: "Sharp Ears",
    description: "Get every question right in an ear drill.",
    icon: "ear-listen",
    metric: "perfectDrillCount",
    target: 1,
  },
  graduate: {
    title: "Graduate",
    description: "Pass all seven checkpoints.",
    icon: "trophy",
    metric: "checkpointCount",
    target: 7,
  },
  lessons10: {
    title: "Warmed Up",
    description: "Finish 10 different lessons.",
    icon: "headphones",
    metric: "lessonCount",
    target: 10,
  },
  lessons50: {
    title: "Deep Listener",
    description: "Finish 50 different lessons.",
    icon: "book-open",
    metric: "lessonCount",
    target: 50,
  },
  lessons100: {
    title: "Centurion",
    description: "Finish 100 different lessons.",
    icon: "graduation-cap",
    metric: "lessonCount",
    target: 100,
  },
  perfectLessons10: {
    title: "Flawless Ten",
    description: "Finish 10 lessons without a miss.",
    icon: "gem",
    metric: "perfectLessonCount",
    target: 10,
  },
  checkpoints4: {
    title: "Patch Builder",
    description: "Pass four checkpoints.",
    icon: "screwdriver-wrench",
    metric: "checkpointCount",
    target: 4,
  },
  firstTries10: {
    title: "Dialed In",
    description: "Match 10 Daily Patches or checkpoints on the first try.",
    icon: "crosshairs",
    metric: "firstTryCount",
    target: 10,
  },
  firstDaily: {
    title: "Day One",
    description: "Pass your first Daily Patch.",
    icon: "sun",
    metric: "dailyCount",
    target: 1,
  },
  streak3: {
    title: "3 Days",
    description: "Pass the Daily Patch three days in a row.",
    icon: "bolt",
    metric: "longestStreak",
    target: 3,
  },
  streak30: {
    title: "30 Days",
    description: "Pass the Daily Patch 30 days in a row.",
    icon: "fire-flame-curved",
    metric: "longestStreak",
    target: 30,
  },
  dailies100: {
    title: "Regular",
    description: "Pass 100 Daily Patches.",
    icon: "calendar-check",
    metric: "dailyCount",
    target: 100,
  },
  patches10: {
    title: "Collector",
    description: "Keep 10 patches of your own.",
    icon: "layer-group",
    metric: "savedPatchCount",
    target: 10,
  },
  firstReview: {
    title: "Second Listen",
    description: "Clear a missed question in Practice.",
    icon: "rotate-left",
    metric: "clearedReviewCount",
    target: 1,
  },
  reviews10: {
    title: "Clean Slate",
    description: "Clear 10 missed questions in Practice.",
    icon: "broom",
    metric: "clearedReviewCount",
    target: 10,
  },
  firstDrill: {
    title: "Ear Opener",
    description: "Finish an ear drill.",
    icon: "dumbbell",
    metric: "drillRoundCount",
    target: 1,
  },
  drills25: {
    title: "In Training",
    description: "Finish 25 ear drills.",
    icon: "stopwatch",
    metric: "drillRoundCount",
    target: 25,
  },
  level10: {
    title: "Level 10",
    description: "Reach level 10.",
    icon: "crown",
    metric: "level",
    target: 10,
  },
} satisfies Record<string, AchievementDefinition>;

export type AchievementCode = keyof typeof ACHIEVEMENTS;

export const ACHIEVEMENT_CODES = Object.keys(ACHIEVEMENTS) as AchievementCode[];

export function isAchievementCode(code: string): code is AchievementCode {
  return (ACHIEVEMENT_CODES as string[]).includes(code);
}
