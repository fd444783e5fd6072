import { screen } from "@testing-library/react-native";

import { passDailyPatch, renderDailyTab } from "../renderPractice";

it("resets the streak to 1, and keeps the best, when the last pass was two days ago", async () => {
  const services = await renderDailyTab({ streakDays: 3, daysSinceLastDaily: 2 });

  await passDailyPatch(services);

  expect(screen.getByRole("heading", { name: "1-day streak" })).toBeOnTheScreen();
  expect(screen.getByText("Your best is 3 days")).toBeOnTheScreen();
});
