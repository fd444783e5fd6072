import { createStore } from "zustand/vanilla";

import type { Lesson } from "@/domain/course/steps";
import {
  createLessonState,
  reduceLesson,
  type LessonEvent,
  type LessonState,
} from "@/domain/lesson/lessonReducer";

import type { createLessonActions } from "./progress/lessonActions";
import type { Reward } from "./progress/rewards";

type Completion = { status: "pending" | "saving" | "failed" } | { status: "saved"; reward: Reward };

type LessonRunState = { lessonState: LessonState; completion: Completion };

/** One run through a lesson. It applies events to the pure reducer, and stores the effect of each. */
export function createLessonRun(
  { id: lessonId, steps }: Lesson,
  actions: ReturnType<typeof createLessonActions>,
) {
  const store = createStore<LessonRunState>(() => ({
    lessonState: createLessonState(steps, actions.getLessonPosition(lessonId)),
    completion: { status: "pending" },
  }));

  /** Pays the XP of a finished run, once. It does nothing while steps remain. */
  async function saveCompletion() {
    const { lessonState, completion } = store.getState();
    if (lessonState.visit || completion.status === "saving" || completion.status === "saved") return;

    store.setState({ completion: { status: "saving" } });
    const reward = await actions.completeLesson({
      lessonId,
      isPerfect: lessonState.position.missedStepIds.length === 0,
    });
    store.setState({ completion: reward ? { status: "saved", reward } : { status: "failed" } });
  }

  function dispatchEvent(event: LessonEvent) {
    const previousState = store.getState().lessonState;
    const lessonState = reduceLesson(previousState, event);
    const { visit, position } = lessonState;
    store.setState({ lessonState });

    // After the last step, `saveCompletion` stores the position.
    if (visit?.isMissed && !previousState.visit?.isMissed) {
      void actions.missQuestion({ lessonId, stepId: visit.step.id, position });
    } else if (visit && position !== previousState.position) {
      void actions.saveLessonPosition(lessonId, position);
    }
    void saveCompletion();
  }

  return { store, dispatchEvent, saveCompletion };
}
