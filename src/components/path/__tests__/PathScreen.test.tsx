import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/domain/time";
import { pressButton, renderApp, shiftClock } from "@/test/renderApp";

it("shows hearts, streak, level and XP", async () => {
  await renderApp({ lessonCount: 2, heartCount: 3, streakDays: 5 });

  expect(screen.getByRole("button", { name: "3 hearts" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "5-day streak" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Level 2, 120 XP" })).toBeOnTheScreen();
});

it("locks Module 2 behind Pro for a free learner", async () => {
  await renderApp("newGuest");

  expect(screen.getByRole("button", { name: "Module 1, Waveforms, available" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Module 2, Wavetables, needs Pro" })).toBeOnTheScreen();
});

it("shows how far a Pro learner has come on each tile", async () => {
  await renderApp({ isPro: true, lessonCount: 6 });

  expect(screen.getByRole("button", { name: "Module 1, Waveforms, complete" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Module 2, Wavetables, in progress" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Module 3, Low-Pass Filter, locked" })).toBeOnTheScreen();
});

it("offers the checkpoint on the Continue card when the act's modules are complete", async () => {
  await renderApp("checkpoint1Open");

  expect(
    screen.getByRole("button", { name: "Continue · Checkpoint, Build the Soft Keys" }),
  ).toBeOnTheScreen();
});

it("says so when the course is complete", async () => {
  await renderApp("courseComplete");

  expect(screen.getByRole("button", { name: "Course complete, Keep your ears sharp" })).toBeOnTheScreen();
});

it("names what to finish first when a locked checkpoint is tapped", async () => {
  await renderApp({ isPro: true });

  await pressButton("Checkpoint, Soft Keys, locked");

  expect(screen.getByText(/^Finish “.+” in Waveforms first\.$/)).toBeOnTheScreen();
});

it("offers the placement test to a producer", async () => {
  await renderApp("proProducer");

  expect(
    screen.getByRole("button", { name: /^Take the placement test, Know this already/ }),
  ).toBeOnTheScreen();
});

it("does not offer the placement test to a free beginner", async () => {
  await renderApp("newGuest");

  expect(screen.queryByRole("button", { name: /placement test/ })).toBeNull();
});

it("adds a heart after four hours while the screen is open", async () => {
  const services = await renderApp({ heartCount: 3 });

  await shiftClock(services, 4 * HOUR_MS);

  expect(screen.getByRole("button", { name: "4 hearts" })).toBeOnTheScreen();
});

it("counts the due reviews on the Practice tab", async () => {
  await renderApp({ lessonCount: 2, dueReviews: 3 });

  expect(screen.getByRole("tab", { name: "Practice, 3 due" })).toBeOnTheScreen();
});
