import { isDeepStrictEqual } from "node:util";

import type { AbChoiceStep, IdentifyEffectStep, PatchMatchStep, Step } from "@/domain/course/steps";
import { getFeedback } from "@/domain/patch-match/feedback";
import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

/** Jest and Playwright each implement this with roles and labels. Every method waits until its element is enabled. */
export type PlayerUi = {
  press(role: "button" | "radio" | "switch", name: string | RegExp, radioGroupName?: string): Promise<void>;
  waitForButton(name: string | RegExp): Promise<void>;
  stepKnob(name: string, direction: "increment" | "decrement"): Promise<void>;
  /** Returns the patch that the engine plays, which is all that a learner has to go on. */
  getSoundingPatch(): Promise<PatchParams>;
};

/** Takes a lesson's steps as a learner with perfect hearing would. */
export class LessonDriver {
  constructor(private readonly ui: PlayerUi) {}

  async answerAbChoice(step: AbChoiceStep, { isCorrect = true } = {}) {
    await this.ui.waitForButton(/^Choose [AB]$/);
    await this.ui.press("radio", "Sound A");
    const correctPatch = step.correct === "A" ? step.patchA : step.patchB;
    const isACorrect = isDeepStrictEqual(await this.ui.getSoundingPatch(), correctPatch);
    const letter = isACorrect === isCorrect ? "A" : "B";
    await this.ui.press("radio", `Sound ${letter}`);
    await this.ui.press("button", `Choose ${letter}`);
  }

  async answerIdentify({ options, correct }: IdentifyEffectStep, { isCorrect = true } = {}) {
    const { label } = options.find(({ id }) => (id === correct) === isCorrect)!;
    await this.ui.press("radio", label);
    await this.ui.press("button", `Choose ${label}`);
  }

  /** Listens to the target and then to the attempt, after which a patch match can be checked. */
  async hearBothSounds() {
    await this.ui.press("radio", "Yours");
    await this.ui.waitForButton("Check");
  }

  /** Brings `controlIds`, which must be on screen, within their tolerances. It does not press Check. */
  async matchControls(step: PatchMatchStep, controlIds = step.gradedControls) {
    await this.hearBothSounds();
    for (const controlId of controlIds) await this.matchControl(step, controlId);
  }

  /** Checks and corrects one control at a time until the patch passes. Each failed try shows the next control. */
  async followFeedback(step: PatchMatchStep) {
    await this.hearBothSounds();
    const feedback = getFeedback(step, await this.ui.getSoundingPatch());
    await this.ui.press("button", "Check");
    if (!feedback) return;
    await this.matchControl(step, feedback.controlId);
    await this.followFeedback(step);
  }

  async completeStep(step: Step) {
    if (step.kind === "abChoice") await this.answerAbChoice(step);
    if (step.kind === "identifyEffect") await this.answerIdentify(step);
    if (step.kind === "patchMatch") {
      await this.matchControls(step);
      await this.ui.press("button", "Check");
    }
    await this.ui.press("button", "Continue");
  }

  async completeSteps(steps: Step[]) {
    for (const step of steps) await this.completeStep(step);
  }

  private async matchControl(step: PatchMatchStep, controlId: ControlId) {
    const { kind, name } = getControlDefinition(controlId);
    const getCorrection = async () =>
      getFeedback({ ...step, gradedControls: [controlId] }, await this.ui.getSoundingPatch())?.correction;
    for (let correction = await getCorrection(); correction; correction = await getCorrection()) {
      if (kind === "switch") await this.ui.press("switch", name);
      else if (kind === "choice")
        await this.ui.press("radio", formatControlValue(step.targetPatch, controlId), name);
      else await this.ui.stepKnob(name, correction === "increase" ? "increment" : "decrement");
    }
  }
}
