import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@/domain/time";
import { loadLesson } from "@/src/data/course/loadContent";

import { pressButton, shiftClock } from "../renderApp";
import { createLessonDriver } from "../renderLesson";
import { renderPracticeTab } from "../renderPractice";

const QUESTION = loadLesson("m01-l1").steps.find((step) => step.kind === "abChoice")!;

/** Answers the review item correctly after each of `intervalsDays`. */
async function reviewAfter(intervalsDays: number[]) {
  const services = await renderPracticeTab({ dueReviews: [QUESTION.id] });
  for (const intervalDays of intervalsDays) {
    await shiftClock(services, intervalDays * DAY_MS);
    await pressButton("Start review");
    await createLessonDriver(services).completeStep(QUESTION);
    await pressButton("Done");
  }
  return services;
}

it("brings the item back a day after the first correct answer", async () => {
  await reviewAfter([0]);

  expect(screen.getByText("1 question comes back tomorrow.")).toBeOnTheScreen();
});

it("brings it back three days after the second, which is on a Monday", async () => {
  await reviewAfter([0, 1]);

  expect(screen.getByText("1 question comes back on Thursday.")).toBeOnTheScreen();
});

it("clears it for good after the third", async () => {
  const services = await reviewAfter([0, 1, 3]);

  await shiftClock(services, 30 * DAY_MS);

  expect(screen.getByRole("heading", { name: "Nothing to review." })).toBeOnTheScreen();
});
