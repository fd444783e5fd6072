import { useState } from "react";

/** Steps through `questions`, each of which is answered once. `question` is undefined after the last. */
export function useQuestionRun<Question>(questions: readonly Question[]) {
  const [answers, setAnswers] = useState<boolean[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);

  return {
    question: questions[questionIndex],
    questionIndex,
    answers,
    progressFraction: answers.length / questions.length,
    addAnswer: (isCorrect: boolean) => setAnswers([...answers, isCorrect]),
    showNextQuestion: () => setQuestionIndex(answers.length),
  };
}
