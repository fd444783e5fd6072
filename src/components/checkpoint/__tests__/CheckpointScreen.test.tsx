import { screen } from "@testing-library/react-native";

import { INIT_PATCH } from "@/domain/synth/patch";
import { getControlsTaughtThroughAct } from "@/src/data/course/course";
import * as content from "@/src/data/course/loadContent";
import { buildMatchStep } from "@/test/builders/steps";
import { pressButton, pressByRole, relaunchApp, renderApp } from "@/test/renderApp";
import { createLessonDriver, openNextItem, stepKnob } from "@/test/renderLesson";

const STEP = buildMatchStep(
  ["sub.level", "fx.reverb.on"],
  { sub: { level: 0.2 }, fx: { reverb: { on: true } } },
  { controls: getControlsTaughtThroughAct(7) },
);

async function renderCheckpoint() {
  jest.spyOn(content, "loadCheckpoint").mockReturnValue({
    actId: 7,
    name: "Glass Bell",
    description: "A bell.",
    backingTrackAsset: "act7",
    step: STEP,
  });
  const services = await renderApp("checkpoint7Open");
  await openNextItem();
  const driver = createLessonDriver(services);
  await driver.hearBothSounds();
  return { ...services, services, driver };
}

it("starts from the init patch", async () => {
  const { synthEngine } = await renderCheckpoint();

  expect(synthEngine.patch).toEqual(INIT_PATCH);
});

it("shows controls that are not graded, grouped by section", async () => {
  await renderCheckpoint();

  await pressByRole("tab", "Filter");

  expect(screen.getByRole("adjustable", { name: "Filter resonance" })).toBeOnTheScreen();
});

it("turns to the page of the control that the feedback names", async () => {
  await renderCheckpoint();

  await pressButton("Check");

  expect(screen.getByRole("switch", { name: "Reverb" })).toBeOnTheScreen();
});

it("counts the tries", async () => {
  await renderCheckpoint();

  await pressButton("Check");

  expect(screen.getByText("Try 2")).toBeOnTheScreen();
});

it("says why a ninth route cannot be turned", async () => {
  await renderCheckpoint();
  await pressByRole("tab", "Mod");

  for (const source of ["LFO", "Envelope", "Velocity"]) {
    await pressByRole("tab", `From ${source}`);
    const knobNames = screen.getAllByRole("adjustable").map((knob) => knob.props["aria-label"]);
    for (const name of knobNames.slice(0, source === "Velocity" ? 2 : 3)) await stepKnob(name, "increment");
  }

  expect(screen.getByText(/^A patch holds 8 routes/)).toBeOnTheScreen();
});

describe("an unfinished attempt", () => {
  it("keeps its controls when the app is killed", async () => {
    const { services } = await renderCheckpoint();
    await stepKnob("Sub level", "increment");
    await relaunchApp(services);

    await openNextItem();

    expect(screen.getByRole("adjustable", { name: "Sub level" })).toHaveAccessibilityValue({ text: "3%" });
  });

  it("goes on counting its tries after the app is killed", async () => {
    const { services, driver } = await renderCheckpoint();
    await pressButton("Check");
    await relaunchApp(services);
    await openNextItem();
    await driver.hearBothSounds();

    await pressButton("Check");

    expect(screen.getByText("Try 3")).toBeOnTheScreen();
  });

  it("starts from the init patch after it is discarded", async () => {
    await renderCheckpoint();
    await stepKnob("Sub level", "increment");
    await pressButton("Close");
    await pressButton("Discard my changes");

    await openNextItem();

    expect(screen.getByRole("adjustable", { name: "Sub level" })).toHaveAccessibilityValue({ text: "0%" });
  });
});

describe("a pass", () => {
  it("pays 50 XP", async () => {
    const { driver } = await renderCheckpoint();
    await driver.followFeedback(STEP);

    await pressButton("Continue");

    expect(await screen.findByText("+50 XP")).toBeOnTheScreen();
  });

  it("is kept when the app is killed before Continue", async () => {
    const { driver, services } = await renderCheckpoint();
    await driver.followFeedback(STEP);

    await relaunchApp(services);

    expect(screen.getByRole("button", { name: /^Course complete/ })).toBeOnTheScreen();
  });

  it("opens the learner's own values in Free Play, not the target's", async () => {
    const { driver } = await renderCheckpoint();
    await driver.followFeedback(STEP);
    await pressButton("Continue");

    await pressButton("Open it in Free Play");

    expect(screen.getByRole("adjustable", { name: "Sub level" })).toHaveAccessibilityValue({ text: "13%" });
  });
});
