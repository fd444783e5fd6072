import { getPosition, markComplete, setPosition } from "@/domain/progress/lessonProgress";
import { createMissedReviewItem } from "@/domain/progress/review";
import type { LessonPosition, RecordContent } from "@/domain/sync/records";

import { runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { selectHearts, selectIsPro } from "./progressSelectors";
import { commitReward } from "./rewards";

/** `position` is where the lesson resumes after the miss, so it already lists `stepId`. */
export type MissedQuestion = { lessonId: string; stepId: string; position: LessonPosition };

export function createLessonActions(context: ActionContext) {
  const { stores } = context;
  const getLessonProgress = (lessonId: string) => stores.progress.getState().lessons[lessonId];

  function createPositionRecord(lessonId: string, position: LessonPosition): RecordContent {
    return {
      type: "lessonProgress",
      key: lessonId,
      value: setPosition(getLessonProgress(lessonId), position),
    };
  }

  return {
    /** Returns where the lesson resumes. It can come from a release in which the lesson had other steps. */
    getLessonPosition: (lessonId: string): LessonPosition => getPosition(getLessonProgress(lessonId)),

    saveLessonPosition: (lessonId: string, position: LessonPosition) =>
      runWrite(context, "progress", async () => {
        await commitChange(context, { records: [createPositionRecord(lessonId, position)] });
        return true;
      }),

    /** Costs a heart unless the learner has Pro, queues a review and saves the position. Returns the hearts. */
    missQuestion: ({ lessonId, stepId, position }: MissedQuestion) =>
      runWrite(context, "progress", async (nowMs) => {
        await commitChange(context, {
          events: selectIsPro(stores) ? [] : [{ type: "heartLost" }],
          records: [
            createPositionRecord(lessonId, position),
            { type: "reviewItem", key: stepId, value: createMissedReviewItem(nowMs) },
          ],
        });
        return selectHearts(stores);
      }),

    /** Every call pays XP. */
    completeLesson: ({ lessonId, isPerfect }: { lessonId: string; isPerfect: boolean }) =>
      runWrite(context, "progress", (nowMs) =>
        commitReward(
          context,
          { type: "lessonCompleted", lessonId, isPerfect },
          {
            records: [
              {
                type: "lessonProgress",
                key: lessonId,
                value: markComplete(getLessonProgress(lessonId), nowMs),
              },
            ],
          },
        ),
      ),
  };
}
