import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../renderApp";

async function tapLessonWithoutHearts() {
  const services = await renderApp({ heartCount: 0 });
  await pressButton(/^Module 1,/);
  await pressButton(/^Lesson 1,/);
  return services;
}

it("blocks the lesson", async () => {
  const services = await tapLessonWithoutHearts();

  expect(screen.getByRole("heading", { name: "You're out of hearts" })).toBeOnTheScreen();
  expect(services.audioPlayer.tracks).toEqual([]);
});

it("says when the next heart arrives", async () => {
  await tapLessonWithoutHearts();

  expect(screen.getByText(/^Your next heart arrives at .+, in 4 h\./)).toBeOnTheScreen();
});

it("offers Practice", async () => {
  await tapLessonWithoutHearts();

  await pressButton("Practice to earn a heart");

  expect(screen.getByRole("tab", { name: "Practice", selected: true })).toBeOnTheScreen();
});
