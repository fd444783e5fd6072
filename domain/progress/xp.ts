export const XP_AMOUNTS = { lesson: 10, perfectLesson: 5, dailyPatch: 20, checkpoint: 50 } as const;
const XP_PER_LEVEL = 100;

export type XpReason = keyof typeof XP_AMOUNTS;
export type XpLine = { reason: XpReason; xp: number };

export function createXpLine(reason: XpReason): XpLine {
  return { reason, xp: XP_AMOUNTS[reason] };
}

export function sumXp(lines: readonly XpLine[]): number {
  return lines.reduce((sum, line) => sum + line.xp, 0);
}

export function calculateLevel(xp: number): number {
  return Math.floor(xp / XP_PER_LEVEL) + 1;
}

/** `nextLevelXp` is the total at which the level rises, and `levelFraction` is in [0, 1). */
export type LevelProgress = { xp: number; level: number; nextLevelXp: number; levelFraction: number };

export function calculateLevelProgress(xp: number): LevelProgress {
  const level = calculateLevel(xp);
  return { xp, level, nextLevelXp: level * XP_PER_LEVEL, levelFraction: (xp % XP_PER_LEVEL) / XP_PER_LEVEL };
}
