import { screen } from "@testing-library/react-native";

import * as haptics from "@/src/components/ui/haptics";
import { getLastAnnouncement } from "@/test/announcements";
import { buildAbChoiceStep, buildNarrationStep } from "@/test/builders/steps";
import { pressButton, pressByRole } from "@/test/renderApp";
import { playFor, renderLesson } from "@/test/renderLesson";

const STEP = buildAbChoiceStep();

afterEach(() => jest.spyOn(Math, "random").mockRestore());

describe("before the answer", () => {
  it("cannot be answered when only A has played", async () => {
    await renderLesson([STEP]);

    await playFor(1500);

    expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
  });

  it("plays A and then B by itself, and can be answered within four seconds", async () => {
    await renderLesson([STEP]);

    await playFor(4000);

    expect(screen.getByRole("button", { name: "Choose B" })).toBeEnabled();
  });

  it("lets the learner move on to B before autoplay does", async () => {
    await renderLesson([STEP]);
    await playFor(1500);

    await pressButton("Now hear B");

    expect(screen.getByRole("radio", { name: "Sound B" })).toBeChecked();
  });

  it("does not count a sound that was skipped", async () => {
    await renderLesson([STEP]);

    await pressByRole("radio", "Sound B");
    await playFor(6000);

    expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
  });

  it("does not count the time for which the sound is paused", async () => {
    await renderLesson([STEP]);

    await pressButton("Pause sound");
    await playFor(6000);

    expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
  });

  it("stays on A until the narration has ended", async () => {
    await renderLesson([buildAbChoiceStep({ narration: "Listen for the buzz." })]);

    await playFor(3000);

    expect(screen.getByRole("radio", { name: "Sound A" })).toBeChecked();
  });

  it("has no value of either sound in its text or its labels", async () => {
    await renderLesson([STEP]);

    await playFor(4000);

    expect([...screen.queryAllByText(/Hz/), ...screen.queryAllByLabelText(/Hz|right answer/)]).toEqual([]);
  });

  it.each([
    [0.2, 5000],
    [0.7, 550],
  ])(
    "shuffles the sounds: for a random number of %d, A has a cutoff of %d Hz",
    async (randomNumber, expectedHz) => {
      // The question is shuffled when it mounts, which is one step before it is shown.
      const { synthEngine } = await renderLesson([buildNarrationStep(), buildNarrationStep(), STEP]);
      jest.spyOn(Math, "random").mockReturnValue(randomNumber);

      await pressButton("Continue");
      await pressButton("Continue");

      expect(synthEngine.patch.filter.cutoffHz).toBe(expectedHz);
    },
  );
});

describe("after the answer", () => {
  it("reveals both sounds and marks the right one", async () => {
    const { driver } = await renderLesson([STEP]);

    await driver.answerAbChoice(STEP, { isCorrect: false });

    expect(
      screen.getByRole("radio", { name: /^Sound [AB], the right answer: Cutoff 5.0 kHz$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Sound [AB]: Cutoff 550 Hz$/ })).toBeOnTheScreen();
  });

  it("replays either sound without costing a heart", async () => {
    const { driver, synthEngine } = await renderLesson([STEP]);
    await driver.answerAbChoice(STEP);

    await pressByRole("radio", /550 Hz/);

    expect(synthEngine.patch.filter.cutoffHz).toBe(550);
    expect(screen.getByRole("img", { name: "5 hearts" })).toBeOnTheScreen();
  });

  it("announces the result with its explanation", async () => {
    const { driver } = await renderLesson([STEP]);

    await driver.answerAbChoice(STEP, { isCorrect: false });

    expect(getLastAnnouncement()).toEqual(
      expect.stringMatching(/^Incorrect\. It was ([AB])\. \1 buzzes more than [AB]\. This one comes back/),
    );
  });

  it.each([
    [true, "success"],
    [false, "error"],
  ])("with isCorrect %s gives the %s haptic", async (isCorrect, expectedEffect) => {
    const playHaptic = jest.spyOn(haptics, "playHaptic");
    const { driver } = await renderLesson([STEP]);

    await driver.answerAbChoice(STEP, { isCorrect });

    expect(playHaptic).toHaveBeenLastCalledWith(expectedEffect);
  });
});
