import { hasDate } from "@/domain/progress/dateRanges";
import { calculateStreak } from "@/domain/progress/streak";
import type { RecordContent } from "@/domain/sync/records";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { LocalDate } from "@/domain/time";
import { writeUserDocuments, type ChallengeDraft, type ChallengeDrafts } from "@/src/storage/userDatabase";

import { getActiveUser, runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { commitReward, type Reward } from "./rewards";
import { createNewPresetRecord, getPreset } from "../presets/presetRecords";

/** `params` holds the learner's own values. */
export type CheckpointPass = { actId: number; name: string; params: PatchParams; isFirstTry: boolean };

/** `date` is the local date on which the attempt was opened. */
export type DailyTry = { date: LocalDate; isPassed: boolean };

/** `reward` is null for a failed try. */
export type DailyTryResult = { tries: number; streak: number; reward: Reward | null };

function setCheckpointDraft(
  drafts: ChallengeDrafts,
  actId: number,
  draft: ChallengeDraft | undefined,
): ChallengeDrafts {
  return { ...drafts, checkpoints: { ...drafts.checkpoints, [actId]: draft } };
}

/** A pass deletes its draft. It also reveals the target, so a replay is never a first try. */
export function createChallengeActions(context: ActionContext) {
  const { stores } = context;
  const getDrafts = () => stores.progress.getState().challengeDrafts;

  function saveDrafts(updateDrafts: (drafts: ChallengeDrafts) => ChallengeDrafts) {
    return runWrite(context, "progress", async () => {
      const challengeDrafts = updateDrafts(getDrafts());
      await writeUserDocuments(getActiveUser(context).connection, { challengeDrafts });
      stores.progress.setState({ challengeDrafts });
      return true;
    });
  }

  async function commitDailyTry({ date, isPassed }: DailyTry, tries: number): Promise<Reward | null> {
    const wasPassed = hasDate(stores.progress.getState().totals.passedDates, date);
    const attempt: RecordContent = {
      type: "dailyAttempt",
      key: date,
      value: { passed: wasPassed || isPassed, tries },
    };
    if (isPassed) {
      return commitReward(
        context,
        { type: "dailyPassed", date, isFirstTry: tries === 1 && !wasPassed },
        { records: [attempt], documents: { challengeDrafts: { ...getDrafts(), daily: null } } },
      );
    }

    await commitChange(context, { records: [attempt] });
    return null;
  }

  return {
    getCheckpointDraft: (actId: number) => getDrafts().checkpoints[actId],

    saveCheckpointDraft: (actId: number, draft: ChallengeDraft) =>
      saveDrafts((drafts) => setCheckpointDraft(drafts, actId, draft)),

    getDailyDraft(date: LocalDate): ChallengeDraft | undefined {
      const { daily } = getDrafts();
      return daily?.date === date ? daily : undefined;
    },

    saveDailyDraft: (date: LocalDate, draft: ChallengeDraft) =>
      saveDrafts((drafts) => ({ ...drafts, daily: { ...draft, date } })),

    /** Saves the pass and the learner's patch in one transaction. Each pass saves a patch; only the first pays XP. */
    passCheckpoint: ({ actId, name, params, isFirstTry }: CheckpointPass) =>
      runWrite(context, "progress", async (nowMs) => {
        const record = createNewPresetRecord(stores, { name, params, actId }, nowMs);
        const wasPassed = stores.progress.getState().totals.checkpointActIds.includes(actId);
        const challengeDrafts = setCheckpointDraft(getDrafts(), actId, undefined);
        const reward = await commitReward(
          context,
          { type: "checkpointPassed", actId, isFirstTry: isFirstTry && !wasPassed },
          { records: [record], documents: { challengeDrafts } },
        );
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
