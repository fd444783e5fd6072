import { screen } from "@testing-library/react-native";

import { PLOT_LABELS } from "@/src/components/synth/plots/PlotContent";
import { buildMatchStep } from "@/test/builders/steps";
import { pressButton, pressByRole } from "@/test/renderApp";
import { playFor, renderLesson, stepKnob } from "@/test/renderLesson";

const STEP = buildMatchStep(["filter.cutoffHz", "sub.level"], {
  filter: { cutoffHz: 1000 },
  sub: { level: 0.7 },
});

async function renderHeardChallenge(step = STEP) {
  const lesson = await renderLesson([step]);
  await lesson.driver.hearBothSounds();
  return lesson;
}

async function failTries(tryCount) {
  for (let tryIndex = 0; tryIndex < tryCount; tryIndex++) await pressButton("Check");
}

describe("listening", () => {
  it("plays the target first, with the controls disabled", async () => {
    const { synthEngine } = await renderLesson([STEP]);

    expect(synthEngine.patch).toEqual(STEP.targetPatch);
    expect(screen.getByRole("adjustable", { name: "Filter cutoff" })).toBeDisabled();
  });

  it.each([
    ["Yours", 1],
    ["Target", 0],
  ])("while %s plays, shows %d plots", async (soundName, expectedCount) => {
    await renderHeardChallenge();

    await pressByRole("radio", soundName);

    expect(screen.queryAllByLabelText(PLOT_LABELS.filter)).toHaveLength(expectedCount);
  });

  it("switches from the target to the attempt when a control moves", async () => {
    const { synthEngine } = await renderHeardChallenge();
    await pressByRole("radio", "Target");

    await stepKnob("Sub level", "increment");

    expect(synthEngine.patch).toMatchObject({ sub: { level: 0.025 }, filter: { cutoffHz: 20000 } });
  });

  it("keeps the attempt at the trim's loudness while a control moves", async () => {
    const { synthEngine } = await renderHeardChallenge({
      ...STEP,
      trim: { gainDb: -2, curves: { "sub.level": [0, -8] } },
    });

    await stepKnob("Sub level", "increment");

    expect(synthEngine.patch.gainDb).toBeCloseTo(-2.2);
  });
});

describe("a failed try", () => {
  it("names the furthest-off control and what it sounds like", async () => {
    await renderHeardChallenge();

    await failTries(1);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Sub level too lowYours is lighter. 0 of 2 controls match.",
    );
  });

  it("costs no heart", async () => {
    await renderHeardChallenge();

    await failTries(1);

    expect(screen.getByRole("img", { name: "5 hearts" })).toBeOnTheScreen();
  });

  it("offers no hint the second time", async () => {
    await renderHeardChallenge();

    await failTries(2);

    expect(screen.queryByRole("button", { name: "Hint" })).toBeNull();
  });

  it("offers a hint the third time", async () => {
    await renderHeardChallenge();
    await failTries(3);

    await pressButton("Hint");

    expect(screen.getByText("Hint: It's between 63% and 88%.")).toBeOnTheScreen();
  });
});

describe("Compare", () => {
  it("starts on the target, with the furthest-off control", async () => {
    const { synthEngine } = await renderHeardChallenge();

    await pressButton("Compare");

    expect(screen.getByRole("heading", { name: "Sub level" })).toBeOnTheScreen();
    expect(synthEngine.patch).toEqual(STEP.targetPatch);
  });

  it("then plays the target with only that control at the learner's value", async () => {
    const { synthEngine } = await renderHeardChallenge();

    await pressButton("Compare");
    await playFor(4000);

    expect(synthEngine.patch).toMatchObject({ sub: { level: 0 }, filter: { cutoffHz: 1000 } });
  });

  it("keeps the knob live", async () => {
    const { synthEngine } = await renderHeardChallenge();
    await pressButton("Compare");

    await stepKnob("Sub level", "increment");

    expect(synthEngine.patch).toMatchObject({ sub: { level: 0.025 }, filter: { cutoffHz: 1000 } });
  });

  it("moves on to the next control", async () => {
    await renderHeardChallenge();
    await pressButton("Compare");

    await pressButton("Next");

    expect(screen.getByRole("heading", { name: "Filter cutoff" })).toBeOnTheScreen();
  });

  it("returns to the whole attempt, with its edits", async () => {
    const { synthEngine } = await renderHeardChallenge();
    await pressButton("Compare");
    await stepKnob("Sub level", "increment");

    await pressButton("Done");

    expect(synthEngine.patch).toMatchObject({ sub: { level: 0.025 }, filter: { cutoffHz: 20000 } });
  });
});

it("is passed with accessibility actions alone, and then shows the learner's values beside the target's", async () => {
  const { driver } = await renderLesson([STEP]);

  await driver.followFeedback(STEP);

  expect(screen.getByLabelText("Sub level: target 70%, yours 63%")).toBeOnTheScreen();
});
