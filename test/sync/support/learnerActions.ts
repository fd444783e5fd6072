import { pickItem, type RandomSource } from "@/domain/random";
import { createPatch } from "@/domain/synth/patch";
import { getLocalDate } from "@/domain/time";
import { buildDrillRound } from "@/test/builders/syncData";
import type { TestDevice } from "@/test/builders/TestDevice";

/** What the learner did on all devices, recorded without the app's rules. */
export class ActionLog {
  readonly completedLessonIds = new Set<string>();
  readonly passedDates = new Set<string>();
  readonly checkpointActIds = new Set<number>();
  /** Presets that no device has deleted. */
  readonly keptPresetIds = new Set<string>();
  lessonXp = 0;
  missCount = 0;
  drillRoundCount = 0;

  get expectedXp(): number {
    return this.lessonXp + 20 * this.passedDates.size + 50 * this.checkpointActIds.size;
  }
}

type LearnerAction = (device: TestDevice, log: ActionLog, random: RandomSource) => Promise<void>;

// There are few keys and names, so that devices often conflict.
const LESSON_IDS = ["m01-l1", "m01-l2", "m01-l3"];
const STEP_IDS = ["m01-l1.first", "m01-l1.second"];
const PRESET_NAMES = ["Pad", "pad", "Bass"];

function createRandomPatch(random: RandomSource) {
  return createPatch({ osc1: { position: random() } });
}

const LEARNER_ACTIONS: Record<string, LearnerAction> = {
  async completeLesson({ stores }, log, random) {
    const lessonId = pickItem(LESSON_IDS, random);
    const isPerfect = random() < 0.5;
    await stores.progressActions.completeLesson({ lessonId, isPerfect });
    log.completedLessonIds.add(lessonId);
    log.lessonXp += isPerfect ? 15 : 10;
  },

  async saveLessonPosition({ stores }, _log, random) {
    const position = { stepIndex: Math.floor(10 * random()), missedStepIds: [], retryStepIds: [] };
    await stores.progressActions.saveLessonPosition(pickItem(LESSON_IDS, random), position);
  },

  async missQuestions(device, log) {
    for (const stepId of STEP_IDS) await device.missQuestion(stepId);
    log.missCount += STEP_IDS.length;
  },

  async answerReview({ stores, progress }, _log, random) {
    const stepId = pickItem(STEP_IDS, random);
    if (progress.reviewItems[stepId])
      await stores.progressActions.answerReview({ stepId, isCorrect: random() < 0.7 });
  },

  async completeDrillRound({ stores }, log) {
    await stores.progressActions.restoreHeart();
    await stores.progressActions.completeDrillRound(buildDrillRound());
    log.drillRoundCount += 1;
  },

  async tryDailyPatch({ stores, clock }, log, random) {
    const date = getLocalDate(clock.getTimeMs());
    const isPassed = random() < 0.6;
    await stores.progressActions.recordDailyTry({ date, isPassed });
    if (isPassed) log.passedDates.add(date);
  },

  async passCheckpoint({ stores }, log, random) {
    const pass = {
      actId: pickItem([1, 2], random),
      name: "Soft Keys",
      params: createRandomPatch(random),
      isFirstTry: false,
    };
    const result = await stores.progressActions.passCheckpoint(pass);
    log.checkpointActIds.add(pass.actId);
    log.keptPresetIds.add(result!.preset.id);
  },

  async savePreset(device, log, random) {
    const preset = await device.savePreset(pickItem(PRESET_NAMES, random), createRandomPatch(random));
    log.keptPresetIds.add(preset.id);
  },

  async editPreset({ stores, presets }, _log, random) {
    if (presets.length === 0) return;
    const { id } = pickItem(presets, random);
    await stores.presetActions.renamePreset(id, pickItem(PRESET_NAMES, random));
    await stores.presetActions.updatePreset(id, createRandomPatch(random));
  },

  async deletePreset({ stores, presets }, log, random) {
    if (presets.length === 0) return;
    const { id } = pickItem(presets, random);
    await stores.presetActions.deletePreset(id);
    log.keptPresetIds.delete(id);
  },

  async updateProfile({ stores }, _log, random) {
    await stores.sessionActions.updateProfile({ reminderTime: pickItem(["08:00", "19:30", null], random) });
  },
};

export function performRandomAction(device: TestDevice, log: ActionLog, random: RandomSource): Promise<void> {
  return pickItem(Object.values(LEARNER_ACTIONS), random)(device, log, random);
}
