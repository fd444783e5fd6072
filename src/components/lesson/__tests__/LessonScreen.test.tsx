import { screen } from "@testing-library/react-native";

import { HEART_REFILL_MS } from "@/domain/progress/hearts";
import {
  buildAbChoiceStep,
  buildIdentifyStep,
  buildMatchStep,
  buildNarrationStep,
  buildTryStep,
} from "@/test/builders/steps";
import { pressButton, relaunchApp, shiftClock } from "@/test/renderApp";
import { openNextItem, renderLesson } from "@/test/renderLesson";

const NARRATION = buildNarrationStep();
const TRY = buildTryStep();
const AB_CHOICE = buildAbChoiceStep();
const IDENTIFY = buildIdentifyStep();
const KNOB_MATCH = buildMatchStep();

const getHeading = (name) => screen.getByRole("heading", { name });

describe("missed questions", () => {
  it("asks a missed question again after the last step", async () => {
    const { driver } = await renderLesson([AB_CHOICE, NARRATION]);
    await driver.answerAbChoice(AB_CHOICE, { isCorrect: false });
    await pressButton("Got it");

    await pressButton("Continue");

    expect(getHeading("Which sound is brighter?")).toBeOnTheScreen();
  });

  it("charges one heart for a knob match, however many tries fail", async () => {
    const { driver } = await renderLesson([KNOB_MATCH]);
    await driver.hearBothSounds();

    await pressButton("Check");
    await pressButton("Check");

    expect(screen.getByRole("img", { name: "4 hearts" })).toBeOnTheScreen();
  });
});

describe("losing the last heart", () => {
  async function loseLastHeart() {
    const lesson = await renderLesson([AB_CHOICE, TRY], { heartCount: 1 });
    await lesson.driver.answerAbChoice(AB_CHOICE, { isCorrect: false });
    return lesson;
  }

  it("still shows the feedback", async () => {
    await loseLastHeart();

    expect(getHeading(/^It was [AB]$/)).toBeOnTheScreen();
  });

  it("pauses the lesson after the feedback, in silence", async () => {
    const { synthEngine } = await loseLastHeart();

    await pressButton("Got it");

    expect(getHeading("You're out of hearts")).toBeOnTheScreen();
    expect(synthEngine.sequence).toBeNull();
  });

  it("carries on at the saved step when a heart returns", async () => {
    const { services } = await loseLastHeart();
    await pressButton("Got it");

    await shiftClock(services, HEART_REFILL_MS);

    expect(getHeading("Turn the cutoff down")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("asks first", async () => {
    await renderLesson([NARRATION]);

    await pressButton("Close");

    expect(getHeading("Leave this lesson?")).toBeOnTheScreen();
  });

  it("stops all sound once it is confirmed", async () => {
    const { synthEngine, getPlayingAssets } = await renderLesson([NARRATION]);
    await pressButton("Close");

    await pressButton("Leave");

    expect(getPlayingAssets()).toEqual([]);
    expect(synthEngine.isOutputRunning).toBe(false);
  });
});

describe("after the app is killed", () => {
  it("resumes at the step that was open", async () => {
    const { services } = await renderLesson([NARRATION, TRY, AB_CHOICE]);
    await pressButton("Continue");

    await relaunchApp(services);
    await openNextItem();

    expect(getHeading("Turn the cutoff down")).toBeOnTheScreen();
  });

  it("still asks a missed question again", async () => {
    const { services, driver } = await renderLesson([AB_CHOICE]);
    await driver.answerAbChoice(AB_CHOICE, { isCorrect: false });

    await relaunchApp(services);
    await openNextItem();

    expect(screen.getByText("One more listen")).toBeOnTheScreen();
  });

  it("completes a lesson whose last answer was already given", async () => {
    const { services, driver } = await renderLesson([AB_CHOICE]);
    await driver.answerAbChoice(AB_CHOICE);

    await relaunchApp(services);
    await openNextItem();

    expect(getHeading("Perfect lesson")).toBeOnTheScreen();
  });
});

describe("skipping to the questions", () => {
  it("is not offered to a new learner", async () => {
    await renderLesson([NARRATION, AB_CHOICE], { experienceLevel: "new" });

    expect(screen.queryByRole("button", { name: "Skip to the questions" })).toBeNull();
  });

  it("takes a producer to the first question, whose sounds still play first", async () => {
    await renderLesson([NARRATION, TRY, AB_CHOICE], { experienceLevel: "producer" });

    await pressButton("Skip to the questions");

    expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
  });
});

describe("completion", () => {
  it("follows all five step kinds, taken with roles, labels and accessibility actions alone", async () => {
    const steps = [NARRATION, TRY, AB_CHOICE, IDENTIFY, KNOB_MATCH];
    const { driver } = await renderLesson(steps);

    await driver.completeSteps(steps);

    expect(getHeading("Perfect lesson")).toBeOnTheScreen();
    expect(await screen.findByText("85 XP to level 2")).toBeOnTheScreen();
  });

  it("pays no bonus after a miss", async () => {
    const { driver } = await renderLesson([IDENTIFY]);
    await driver.answerIdentify(IDENTIFY, { isCorrect: false });
    await pressButton("Got it");

    await driver.completeStep(IDENTIFY);

    expect(await screen.findByText("+10 XP")).toBeOnTheScreen();
    expect(screen.queryByText("No mistakes")).toBeNull();
  });

  it("shows a level-up", async () => {
    await renderLesson([NARRATION], { isPro: true, lessonCount: 1, streakDays: 4 });

    await pressButton("Continue");

    expect(await screen.findByText("Now level 2")).toBeOnTheScreen();
  });

  it("celebrates a new achievement", async () => {
    await renderLesson([NARRATION]);

    await pressButton("Continue");

    expect(screen.getByText("First Sound")).toBeOnTheScreen();
  });

  it("returns to the module", async () => {
    await renderLesson([NARRATION]);
    await pressButton("Continue");

    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Start lesson 2" })).toBeOnTheScreen();
  });

  it("can be saved again after a failed write", async () => {
    const { database } = await renderLesson([NARRATION]);
    database.failWrites();
    await pressButton("Continue");
    database.failingSql = null;

    await pressButton("Save again");

    expect(getHeading("Perfect lesson")).toBeOnTheScreen();
  });
});
