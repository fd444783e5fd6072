import { screen } from "@testing-library/react-native";

import { passDailyPatch, renderDailyTab } from "../renderPractice";

it("raises a streak of 3, last passed yesterday, to 4", async () => {
  const services = await renderDailyTab({ streakDays: 3, daysSinceLastDaily: 1 });

  await passDailyPatch(services);

  expect(screen.getByRole("heading", { name: "4-day streak" })).toBeOnTheScreen();
});

it("leaves it at 4 after a second pass on the same day", async () => {
  const services = await renderDailyTab({ streakDays: 3, daysSinceLastDaily: 1 });
  await passDailyPatch(services);

  await passDailyPatch(services);

  expect(screen.getByRole("heading", { name: "4-day streak" })).toBeOnTheScreen();
});
