import { createStore } from "zustand/vanilla";

import {
  applyDrillAnswer,
  ROUND_QUESTION_COUNT,
  startRound,
  summarizeRound,
  type RoundState,
} from "@/domain/drills/drillRound";
import type { DrillRound } from "@/domain/sync/records";
import { generateDrillQuestion, type DrillQuestion } from "@/src/data/drills/generateDrillQuestion";
import { getListeningTask } from "@/src/data/drills/skills";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

import type { createPracticeActions } from "./progress/practiceActions";

type DrillRunState = {
  roundState: RoundState;
  /** Null once the learner has continued past the last one. */
  question: DrillQuestion | null;
  questionIndex: number;
  /** Its difficulty depends on the answer to `question`, so it is null until then. */
  nextQuestion: DrillQuestion | null;
  /** The questions whose answer restored a heart. */
  heartQuestionIndexes: number[];
  /** Undefined until the round has been written, and null when that write failed. */
  savedRound?: DrillRound | null;
};

/** One round of a drill. It is stored at its last answer, so that leaving during the explanation loses nothing. */
export function createDrillRun(
  skill: DrillSkill,
  earlierRounds: readonly DrillRound[],
  actions: ReturnType<typeof createPracticeActions>,
) {
  const generateQuestion = ({ difficulty }: RoundState) =>
    generateDrillQuestion(skill, difficulty, Math.random);
  const isFinished = ({ trials }: RoundState) => trials.length === ROUND_QUESTION_COUNT;
  const store = createStore<DrillRunState>(() => {
    const roundState = startRound(getListeningTask(skill), earlierRounds);
    return {
      roundState,
      question: generateQuestion(roundState),
      questionIndex: 0,
      nextQuestion: null,
      heartQuestionIndexes: [],
    };
  });

  async function saveRound() {
    store.setState({ savedRound: undefined });
    const result = summarizeRound(store.getState().roundState);
    store.setState({ savedRound: await actions.completeDrillRound({ skillId: skill.id, ...result }) });
  }

  async function restoreHeart(questionIndex: number) {
    const result = await actions.restoreHeart();
    if (!result?.isHeartRestored) return;
    store.setState((state) => ({ heartQuestionIndexes: [...state.heartQuestionIndexes, questionIndex] }));
  }

  function answerQuestion(isCorrect: boolean) {
    const { roundState: previousState, questionIndex } = store.getState();
    if (previousState.trials.length > questionIndex) return;
    const roundState = applyDrillAnswer(previousState, isCorrect);
    store.setState({
      roundState,
      nextQuestion: isFinished(roundState) ? null : generateQuestion(roundState),
    });
    if (isCorrect) void restoreHeart(questionIndex);
    if (isFinished(roundState)) void saveRound();
  }

  function showNextQuestion() {
    const { roundState, questionIndex, nextQuestion } = store.getState();
    if (roundState.trials.length === questionIndex) return;
    store.setState({ question: nextQuestion, questionIndex: questionIndex + 1, nextQuestion: null });
  }

  return {
    store,
    previousThreshold: earlierRounds.at(-1)?.threshold ?? null,
    answerQuestion,
    showNextQuestion,
    saveRound,
  };
}

export type DrillRun = ReturnType<typeof createDrillRun>;
