import { screen } from "@testing-library/react-native";

import { loadLesson } from "@/src/data/course/loadContent";

import { openTab, pressButton, renderApp } from "../renderApp";
import { createLessonDriver, openNextItem } from "../renderLesson";

const { steps } = loadLesson("m01-l1");
const QUESTION = steps.find((step) => step.kind === "abChoice")!;

async function answerWrongly() {
  const services = await renderApp({ heartCount: 5, stepIndex: steps.indexOf(QUESTION) });
  await openNextItem();
  await createLessonDriver(services).answerAbChoice(QUESTION, { isCorrect: false });
}

describe("a wrong answer to an A/B question", () => {
  it("leaves a free learner with 4 hearts", async () => {
    await answerWrongly();

    expect(screen.getByRole("img", { name: "4 hearts" })).toBeOnTheScreen();
  });

  it("lists the question in Practice", async () => {
    await answerWrongly();
    await pressButton("Close");
    await pressButton("Leave");

    await openTab("Practice");

    expect(screen.getByText(QUESTION.title)).toBeOnTheScreen();
  });
});
