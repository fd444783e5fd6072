import { screen } from "@testing-library/react-native";

import * as placement from "@/domain/drills/placement";
import { loadLesson } from "@/src/data/course/loadContent";
import { buildDrillRound } from "@/test/builders/syncData";
import { pressButton, relaunchApp, openTab, renderApp } from "@/test/renderApp";
import { createLessonDriver } from "@/test/renderLesson";
import { answerWaveformQuestion, renderPracticeTab } from "@/test/renderPractice";

const LESSON = loadLesson("m01-l1");
const QUESTION = LESSON.steps.find((step) => step.kind === "abChoice");
const KNOB_MATCH = LESSON.steps.find((step) => step.kind === "patchMatch");

describe("review", () => {
  async function answerReview(learner, answer) {
    const services = await renderPracticeTab({ dueReviews: [QUESTION.id], ...learner });
    await pressButton("Start review");
    await createLessonDriver(services).answerAbChoice(QUESTION, answer);
  }

  it("lists a due question with its module, and ignores one that has left the course", async () => {
    await renderPracticeTab({ dueReviews: [QUESTION.id, "m01-l1.removed"] });

    expect(screen.getByRole("heading", { name: "1 question to review" })).toBeOnTheScreen();
    expect(screen.getByText(`Waveforms · ${LESSON.title}`)).toBeOnTheScreen();
  });

  it("lists the rest of a long backlog on request", async () => {
    await renderPracticeTab({ dueReviews: 7 });

    await pressButton("Show 3 more");

    expect(screen.getAllByText(/^Waveforms · /)).toHaveLength(7);
  });

  it("restores a heart for a correct answer", async () => {
    await answerReview({ heartCount: 2 }, { isCorrect: true });

    expect(screen.getByRole("img", { name: "3 hearts" })).toBeOnTheScreen();
    expect(screen.getByText("You won a heart back. This one returns tomorrow.")).toBeOnTheScreen();
  });

  it("costs no heart for a wrong answer", async () => {
    await answerReview({ heartCount: 2 }, { isCorrect: false });

    expect(screen.getByRole("img", { name: "2 hearts" })).toBeOnTheScreen();
  });

  it("offers a missed question again from the summary", async () => {
    await answerReview({}, { isCorrect: false });
    await pressButton("Got it");

    await pressButton("Keep reviewing");

    expect(screen.getByRole("heading", { name: QUESTION.title })).toBeOnTheScreen();
  });

  it("gives a knob match one try", async () => {
    const services = await renderPracticeTab({ dueReviews: [KNOB_MATCH.id] });
    await pressButton("Start review");
    await createLessonDriver(services).hearBothSounds();

    await pressButton("Check");

    expect(screen.getByText("No harm done. It stays on your review list.")).toBeOnTheScreen();
  });
});

describe("ear drills", () => {
  async function openWaveformDrill(learner) {
    const services = await renderPracticeTab(learner);
    await pressButton(/^Waveforms, /);
    return services;
  }

  /** In `answers`, "y" is a correct answer and "n" a miss. */
  async function answerQuestions(services, answers) {
    for (const answer of answers) {
      await answerWaveformQuestion(services, { isCorrect: answer === "y" });
      await pressButton(/^(Continue|Got it)$/);
    }
  }

  it("names the module that opens a locked skill", async () => {
    await renderPracticeTab();

    expect(screen.getByText("Opens in Module 3, Low-Pass Filter")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Brightness/ })).toBeNull();
  });

  it("take a free learner with no hearts and nothing to review back to their step of the lesson", async () => {
    const services = await renderApp({ heartCount: 0, stepIndex: 2 });
    await pressButton(/^Continue · /);
    await pressButton("Practice to earn a heart");
    await pressButton(/^Earn a heart in a drill/);
    await answerWaveformQuestion(services);
    await pressButton("Close");
    await pressButton("Leave");

    await pressButton(/^Back to your lesson/);

    expect(screen.getByRole("heading", { name: LESSON.steps[2].title })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "1 heart" })).toBeOnTheScreen();
  });

  it("cost no heart for a wrong answer", async () => {
    const services = await openWaveformDrill({ heartCount: 2 });

    await answerWaveformQuestion(services, { isCorrect: false });

    expect(screen.getByRole("img", { name: "2 hearts" })).toBeOnTheScreen();
  });

  it("start at the difficulty on which the last round ended", async () => {
    const services = await openWaveformDrill({
      drillRounds: [buildDrillRound({ skillId: "waveform", nextDifficulty: 0.4 })],
    });

    await answerWaveformQuestion(services);

    expect(screen.getByText(/The harmonics were at 19% strength\.$/)).toBeOnTheScreen();
  });

  it("keep a threshold that was saved on a second attempt, after a relaunch", async () => {
    const perfectRound = buildDrillRound({
      skillId: "waveform",
      nextDifficulty: 1,
      trialHistory: Array(10).fill([0.015, 1]).flat(),
      completedAt: "2026-12-01T12:00:00.000Z",
    });
    const services = await openWaveformDrill({ drillRounds: [perfectRound] });
    services.database.failWrites();
    await answerQuestions(services, "yyyyyyyyyy");
    services.database.failingSql = null;
    await pressButton("Save again");

    await relaunchApp(services);
    await openTab("Practice");

    expect(screen.getByText("You can tell waves apart with their harmonics at 2%.")).toBeOnTheScreen();
  });

  it("claim no threshold for a round at chance, which still leads back to the lesson", async () => {
    const services = await openWaveformDrill({ heartCount: 0 });

    await answerQuestions(services, "ynnyynynny");

    expect(screen.getByText("No measurement yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Back to your lesson" })).toBeOnTheScreen();
  });
});

describe("the ear profile", () => {
  it("charts the history of a skill's threshold", async () => {
    const drillRounds = [null, 0.4, 0.2].map((threshold, index) =>
      buildDrillRound({ skillId: "waveform", threshold, completedAt: `2027-01-0${7 + index}T12:00:00.000Z` }),
    );
    await renderPracticeTab({ drillRounds });

    await pressButton(/^Your ear profile/);

    expect(screen.getByRole("img", { name: "Waveforms history, oldest first: 40%, 20%" })).toBeOnTheScreen();
  });

  it("opens the suggested drill", async () => {
    await renderPracticeTab();
    await pressButton(/^Your ear profile/);

    await pressButton("Train next: Waveforms. You haven't tried this one yet.");

    expect(screen.getByText("Waveforms · 1 of 10")).toBeOnTheScreen();
  });
});

describe("a placement test", () => {
  async function takePlacementTest(missedIndexes) {
    const drawQuestions = jest.spyOn(placement, "drawPlacementQuestions");
    const driver = createLessonDriver(await renderApp("proProducer"));
    await pressButton(/^Take the placement test/);
    await pressButton("Start the test");
    for (const [index, { step }] of drawQuestions.mock.results.at(-1).value.entries()) {
      const answer = { isCorrect: !missedIndexes.includes(index) };
      await (step.kind === "abChoice"
        ? driver.answerAbChoice(step, answer)
        : driver.answerIdentify(step, answer));
      await pressButton(/^(Continue|Got it)$/);
    }
  }

  it("opens the checkpoint after nine correct answers", async () => {
    await takePlacementTest([4]);

    await pressButton("Build the Soft Keys");

    expect(screen.getByText("Act 1 checkpoint")).toBeOnTheScreen();
  });

  it("completes the act's modules without XP", async () => {
    await takePlacementTest([]);

    await pressButton("Back to Path");

    expect(screen.getByRole("button", { name: /^Module 5, .*, complete/i })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Level 1, 0 XP" })).toBeOnTheScreen();
  });

  it("names only the missed modules after eight", async () => {
    await takePlacementTest([4, 5]);

    expect(screen.getByRole("button", { name: /, Module \d/ })).toHaveAccessibleName(
      "Low-Pass Filter, Module 3 · 0 of 2 right",
    );
  });
});
