import { hasDate } from "@/domain/progress/dateRanges";
import { calculateStreak } from "@/domain/progress/streak";
import type { RecordContent } from "@/domain/sync/records";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { LocalDate } from "@/domain/time";

import { runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { commitReward, type Reward } from "./rewards";
import { createNewPresetRecord, getPreset } from "../presets/presetRecords";

/** `params` holds the learner's own values. */
export type CheckpointPass = { actId: number; name: string; params: PatchParams; isFirstTry: boolean };

/** `date` is the local date on which the attempt was opened. */
export type DailyTry = { date: LocalDate; isPassed: boolean };

/** `reward` is null for a failed try. */
export type DailyTryResult = { tries: number; streak: number; reward: Reward | null };

export function createChallengeActions(context: ActionContext) {
  const { stores } = context;

  async function commitDailyTry({ date, isPassed }: DailyTry, tries: number): Promise<Reward | null> {
    const wasPassed = hasDate(stores.progress.getState().totals.passedDates, date);
    const attempt: RecordContent = {
      type: "dailyAttempt",
      key: date,
      value: { passed: wasPassed || isPassed, tries },
    };
    if (isPassed)
      return commitReward(context, { type: "dailyPassed", date, isFirstTry: tries === 1 }, [attempt]);

    await commitChange(context, { records: [attempt] });
    return null;
  }

  return {
    /** Saves the pass and the learner's patch in one transaction. Each pass saves a patch; only the first pays XP. */
    passCheckpoint: ({ actId, name, params, isFirstTry }: CheckpointPass) =>
      runWrite(context, "progress", async (nowMs) => {
        const record = createNewPresetRecord(stores, { name, params, actId }, nowMs);
        const reward = await commitReward(context, { type: "checkpointPassed", actId, isFirstTry }, [record]);
        return { reward, preset: getPreset(stores, record.key) };
      }),

    /** Call it for every submitted try, passed or failed. */
    recordDailyTry: (dailyTry: DailyTry) =>
      runWrite(context, "progress", async (): Promise<DailyTryResult> => {
        const tries = (stores.progress.getState().dailyAttempts[dailyTry.date]?.tries ?? 0) + 1;
        const reward = await commitDailyTry(dailyTry, tries);
        const { passedDates } = stores.progress.getState().totals;
        return { tries, streak: calculateStreak(passedDates, stores.time.getState().today), reward };
      }),

    /** Marks the act's modules complete, without lesson XP. */
    passPlacement: (actId: number) =>
      runWrite(context, "progress", async () => {
        await commitChange(context, { events: [{ type: "placementPassed", actId }] });
        return true;
      }),
  };
}
