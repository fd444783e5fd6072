import { screen } from "@testing-library/react-native";

import { buildNarrationStep } from "@/test/builders/steps";
import { openTab, pressButton, relaunchApp, renderApp } from "@/test/renderApp";
import { playFor, renderLesson } from "@/test/renderLesson";

async function saveFirstPatchAndOpenPath() {
  const services = await renderApp("newGuest");
  await openTab("Free Play");
  await pressButton("Save");
  await pressButton("Save patch");
  await openTab("Path");
  return services;
}

it("celebrates an achievement from Free Play once the learner has left that tab", async () => {
  await saveFirstPatchAndOpenPath();

  expect(await screen.findByRole("heading", { name: "You unlocked First Patch" })).toBeOnTheScreen();
});

it("celebrates an achievement only once", async () => {
  const services = await saveFirstPatchAndOpenPath();
  await pressButton("Nice");

  await relaunchApp(services);
  await playFor(1000);

  expect(screen.queryByText(/^You unlocked/)).toBeNull();
});

it("does not repeat an achievement that a completion screen has shown", async () => {
  const { services } = await renderLesson([buildNarrationStep()]);
  await pressButton("Continue");

  await relaunchApp(services);
  await playFor(1000);

  expect(screen.queryByText(/^You unlocked/)).toBeNull();
});
