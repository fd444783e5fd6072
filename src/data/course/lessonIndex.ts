import lessonIndexJson from "../generated/lessonIndex.json";

export type QuestionSummary = { stepId: string; title: string };

/** What lists need to know about a lesson, so that only an open lesson is parsed. */
export type LessonSummary = {
  id: string;
  moduleId: number;
  title: string;
  durationMinutes: number;
  stepCount: number;
  hasPatchChallenge: boolean;
  questions: QuestionSummary[];
};

const LESSON_INDEX: Record<string, LessonSummary> = lessonIndexJson;

export function getLessonSummary(lessonId: string): LessonSummary {
  const summary = LESSON_INDEX[lessonId];
  if (!summary) throw new Error(`Unknown lessonId "${lessonId}"`);
  return summary;
}

/** Returns undefined when the step is not, or is no longer, a question of the course. */
export function findQuestionSummary(
  stepId: string,
): (QuestionSummary & { lesson: LessonSummary }) | undefined {
  const [lessonId = ""] = stepId.split(".");
  const lesson = LESSON_INDEX[lessonId];
  const question = lesson?.questions.find((candidate) => candidate.stepId === stepId);
  return lesson && question && { ...question, lesson };
}
