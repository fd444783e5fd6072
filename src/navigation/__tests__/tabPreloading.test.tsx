import { act, screen } from "@testing-library/react-native";

import { runIdleCallbacks } from "@/test/fakes/idleCallbacks";
import { advanceTimers, openTab, pressButton, pressByRole, renderApp } from "@/test/renderApp";
import { renderFreePlay } from "@/test/renderFreePlay";

const HIDDEN_TAB_COUNT = 4;

async function flushIdleCallbacks() {
  for (let tabIndex = 0; tabIndex < HIDDEN_TAB_COUNT; tabIndex++) {
    act(runIdleCallbacks);
    await advanceTimers();
  }
}

async function renderIdleApp() {
  const services = await renderApp("newGuest");
  await flushIdleCallbacks();
  return services;
}

it("mounts no other tab before the app is idle", async () => {
  await renderApp("newGuest");

  expect(screen.queryByText("Daily Patch", { includeHiddenElements: true })).toBeNull();
});

it("mounts the last tab once the app is idle", async () => {
  await renderIdleApp();

  expect(screen.getByText("Licenses and credits", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("hides a preloaded tab from screen readers", async () => {
  await renderIdleApp();

  expect(screen.queryByRole("switch", { name: "Riff" })).toBeNull();
});

it("starts no audio for a preloaded Free Play", async () => {
  const { audioSession } = await renderIdleApp();

  expect(audioSession.isActive).toBe(false);
});

it("opens a preloaded tab", async () => {
  await renderIdleApp();

  await openTab("Free Play");

  expect(screen.getByRole("switch", { name: "Riff" })).toBeOnTheScreen();
});

describe("in Free Play", () => {
  async function renderIdleFreePlay() {
    await renderApp({ presets: 1 });
    await openTab("Free Play");
    await flushIdleCallbacks();
  }

  it("mounts no other tab", async () => {
    await renderIdleFreePlay();

    expect(screen.queryByText("Daily Patch", { includeHiddenElements: true })).toBeNull();
  });

  it("mounts the Filter section", async () => {
    await renderIdleFreePlay();

    expect(screen.getByLabelText("Filter cutoff", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("mounts no section while the riff plays", async () => {
    await renderFreePlay();
    await pressByRole("switch", "Riff");

    await flushIdleCallbacks();

    expect(screen.queryByLabelText("Filter cutoff", { includeHiddenElements: true })).toBeNull();
  });

  it("mounts My Patches", async () => {
    await renderIdleFreePlay();

    expect(screen.getByText("My Patches", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("opens the preloaded My Patches, and goes back from it", async () => {
    await renderIdleFreePlay();
    await pressButton(/Open My Patches$/);

    await pressButton("Back");

    expect(screen.getByRole("switch", { name: "Riff" })).toBeOnTheScreen();
  });
});
