import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@/test/renderApp";

it("lists each lesson with its state", async () => {
  await renderApp({ lessonCount: 2, stepIndex: 3 });

  await pressButton(/^Module 1,/);

  expect(screen.getByRole("button", { name: /^Lesson 2, .+, complete/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Lesson 3, .+, in progress, .+ Step 4 of/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Lesson 4, .+, locked/ })).toBeOnTheScreen();
});

it("offers to continue a started lesson", async () => {
  await renderApp({ lessonCount: 2, stepIndex: 3 });

  await pressButton(/^Module 1,/);

  expect(screen.getByRole("button", { name: "Continue lesson 3" })).toBeOnTheScreen();
});

it("does not start a lesson out of order", async () => {
  await renderApp("newGuest");
  await pressButton(/^Module 1,/);

  await pressButton(/^Lesson 2,/);

  expect(screen.getByRole("heading", { name: "One step at a time" })).toBeOnTheScreen();
});

it("links a module that has not been reached to the one to finish first", async () => {
  await renderApp({ isPro: true });
  await pressButton(/^Module 3,/);

  await pressButton("Go to Waveforms");

  expect(screen.getByRole("button", { name: "Start lesson 1" })).toBeOnTheScreen();
});

it("offers Pro to a free learner who has finished Module 1", async () => {
  await renderApp({ lessonCount: 4 });

  await pressButton(/^Module 1,/);

  expect(screen.getByRole("button", { name: "Keep going with Pro" })).toBeOnTheScreen();
});
