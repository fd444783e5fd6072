import { screen } from "@testing-library/react-native";

import { loadCheckpoint } from "@/src/data/course/loadContent";

import { openTab, pressButton, renderApp } from "../renderApp";
import { createLessonDriver, openNextItem } from "../renderLesson";

it("adds a patch tagged Act 1 to My Patches when the Act 1 checkpoint is matched", async () => {
  const services = await renderApp("checkpoint1Open");
  await openNextItem();

  await createLessonDriver(services).followFeedback(loadCheckpoint(1).step);
  await pressButton("Continue");
  await pressButton("Continue");
  await openTab("Free Play");
  await pressButton(/Open My Patches/);

  expect(screen.getByRole("button", { name: "Soft Keys, Checkpoint, Act 1" })).toBeOnTheScreen();
});
