import { screen } from "@testing-library/react-native";

import { pressButton, relaunchApp, renderApp } from "@/test/renderApp";

async function launchWithFailingStorage() {
  const services = await renderApp({ lessonCount: 2 });
  services.database.isOpenFailing = true;
  await relaunchApp(services);
  return services;
}

async function launchWithRenderError() {
  const services = await renderApp({ lessonCount: 2 });
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(services.clock, "getTimeMs").mockImplementation(() => {
    throw new Error("clock failed");
  });
  await relaunchApp(services);
  jest.mocked(console.error).mockRestore();
  jest.mocked(services.clock.getTimeMs).mockRestore();
  return services;
}

it("says so when storage cannot be opened", async () => {
  await launchWithFailingStorage();

  expect(screen.getByRole("heading", { name: "We can't open your progress" })).toBeOnTheScreen();
});

it("opens the learner's progress when a retry succeeds", async () => {
  const services = await launchWithFailingStorage();
  services.database.isOpenFailing = false;

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Level 1, 20 XP" })).toBeOnTheScreen();
});

it("reports a render error", async () => {
  const services = await launchWithRenderError();

  expect(services.crashReporter.reports).toMatchObject([
    { error: { message: "clock failed" }, context: "render" },
  ]);
});

it("restarts with the learner's progress after a render error", async () => {
  await launchWithRenderError();

  await pressButton("Restart Earshape");

  expect(await screen.findByRole("button", { name: "Level 1, 20 XP" })).toBeOnTheScreen();
});
