import { screen } from "@testing-library/react-native";

import { createPatch } from "@/domain/synth/patch";
import { getLastAnnouncement } from "@/test/announcements";
import { buildAbChoiceStep, buildNarrationStep, buildTryStep } from "@/test/builders/steps";
import { pressButton } from "@/test/renderApp";
import { playFor, renderLesson } from "@/test/renderLesson";

const FIRST_STEP = buildNarrationStep({
  title: "First",
  patch: createPatch({ filter: { cutoffHz: 1234 } }),
});
const TRY = buildTryStep({ title: "Second" });
const QUESTION = buildAbChoiceStep({ title: "Second", sequence: FIRST_STEP.sequence });

describe("before Continue, the next step", () => {
  it("is mounted", async () => {
    await renderLesson([FIRST_STEP, TRY]);

    expect(screen.getByText("Second", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("is hidden from screen readers", async () => {
    await renderLesson([FIRST_STEP, TRY]);

    expect(screen.queryByRole("heading", { name: "Second" })).toBeNull();
  });

  it("is not announced", async () => {
    await renderLesson([FIRST_STEP, TRY]);

    expect(getLastAnnouncement()).toBe("First");
  });

  it.each([TRY, QUESTION])("does not change the sound, when its kind is $kind", async (nextStep) => {
    const { synthEngine } = await renderLesson([FIRST_STEP, nextStep]);

    expect(synthEngine.patch.filter.cutoffHz).toBe(1234);
  });

  it("does not start its narration", async () => {
    const { getPlayingAssets } = await renderLesson([{ ...FIRST_STEP, narration: undefined }, TRY]);

    expect(getPlayingAssets()).toEqual(["backing"]);
  });

  it("does not count its sounds as heard", async () => {
    await renderLesson([FIRST_STEP, QUESTION]);
    await playFor(10_000);

    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Listening to A" })).toBeOnTheScreen();
  });
});

describe("Continue", () => {
  it("announces the next step", async () => {
    await renderLesson([FIRST_STEP, TRY]);

    await pressButton("Continue");

    expect(getLastAnnouncement()).toBe("Second");
  });

  it("unmounts the previous step", async () => {
    await renderLesson([FIRST_STEP, TRY]);

    await pressButton("Continue");

    expect(screen.queryByText("First", { includeHiddenElements: true })).toBeNull();
  });
});
