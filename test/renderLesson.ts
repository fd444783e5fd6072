import { fireEvent, screen, within } from "@testing-library/react-native";

import type { Learner } from "@/dev/seeded-learners/learners";
import type { Step } from "@/domain/course/steps";
import * as courseAudio from "@/src/data/course/courseAudio";
import * as content from "@/src/data/course/loadContent";

import { LessonDriver } from "./drivers/LessonDriver";
import { advanceTimers, createTestServices, pressButton, renderApp, type TestServices } from "./renderApp";

/** In fake time. It covers a question's narration and the autoplay of its sounds. */
const LISTENING_WAIT = { timeout: 60_000, interval: 1000 };
const CUE = { startSeconds: 10, endSeconds: 13 };

export async function stepKnob(name: string, actionName: "increment" | "decrement") {
  const knob = await screen.findByRole("adjustable", { name, disabled: false }, LISTENING_WAIT);
  fireEvent(knob, "accessibilityAction", { nativeEvent: { actionName } });
}

/** The driver uses only what a screen reader has: roles, labels and accessibility actions. */
export function createLessonDriver({ synthEngine }: TestServices) {
  return new LessonDriver({
    async press(role, name, radioGroupName) {
      const scope = radioGroupName ? within(screen.getByLabelText(radioGroupName)) : screen;
      fireEvent.press(await scope.findByRole(role, { name, disabled: false }, LISTENING_WAIT));
      await advanceTimers();
    },
    async waitForButton(name) {
      await screen.findByRole("button", { name, disabled: false }, LISTENING_WAIT);
    },
    stepKnob,
    getSoundingPatch: async () => synthEngine.patch,
  });
}

/** Opens the next lesson or checkpoint from the card at the top of Path. */
export function openNextItem() {
  return pressButton(/^(Start|Continue) · /);
}

/** Opens the learner's next lesson with `steps` as its content. Each step with narration has a three-second cue. */
export async function renderLesson(
  steps: Step[],
  learner: Partial<Learner> = {},
  services = createTestServices(),
) {
  const cues = Object.fromEntries(steps.filter((step) => step.narration).map(({ id }) => [id, CUE]));
  jest.spyOn(courseAudio, "getNarration").mockReturnValue({ asset: "narration", cues });
  jest.spyOn(courseAudio, "getBackingAsset").mockReturnValue("backing");
  jest.spyOn(content, "loadLesson").mockImplementation((id) => ({
    id,
    moduleId: 1,
    title: "Bright and dark",
    outcome: "You can hear a filter close.",
    narrationAsset: "narration",
    backingTrackAsset: "backing",
    steps,
  }));

  await renderApp(learner, services);
  await openNextItem();
  const getPlayingAssets = () => services.audioPlayer.playingTracks.map(({ asset }) => asset);
  return { ...services, services, getPlayingAssets, driver: createLessonDriver(services) };
}

/** Lets `durationMs` pass in steps, with a render after each, as timers that are set by effects need. */
export async function playFor(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) await advanceTimers(500);
}
