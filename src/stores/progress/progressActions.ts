import { writeUserDocuments } from "@/src/storage/userDatabase";

import { getActiveUser, runWrite, type ActionContext } from "../actionContext";
import { createChallengeActions } from "./challengeActions";
import { createLessonActions } from "./lessonActions";
import { createPracticeActions } from "./practiceActions";

/** Each action that writes resolves to null when its write fails, and never rejects. */
export function createProgressActions(context: ActionContext) {
  const { progress } = context.stores;

  return {
    ...createLessonActions(context),
    ...createChallengeActions(context),
    ...createPracticeActions(context),

    markAchievementsCelebrated: (codes: readonly string[]) =>
      runWrite(context, "progress", async () => {
        const uncelebratedCodes = progress
          .getState()
          .uncelebratedCodes.filter((code) => !codes.includes(code));
        // The store changes first, so that a failed write cannot keep a celebration on screen.
        progress.setState({ uncelebratedCodes });
        await writeUserDocuments(getActiveUser(context).connection, { uncelebratedCodes });
        return true;
      }),
  };
}
