import { createCourseAccess, listCourseItems } from "@/domain/access/courseAccess";
import { isTutorialStep } from "@/domain/lesson/lessonReducer";
import { getFeedback } from "@/domain/patch-match/feedback";
import { getControlDefinition, getControlValue } from "@/domain/synth/controls";
import { getKnobPosition, getKnobStepCount, getKnobValue } from "@/domain/synth/knobPositions";
import { COURSE } from "@/src/data/course/course";
import { loadCheckpoint, loadLesson } from "@/src/data/course/loadContent";
import { launchGuest } from "@/test/builders/TestDevice";

import { createLessonRun } from "../lessonRun";
import { createPatchStore } from "../patchStore";
import { selectIsPro, selectStartedLessonIds } from "../progress/progressSelectors";

const COURSE_TIMEOUT_MS = 300_000;
const CONTINUOUS_KNOB_STEP_COUNT = 40;
const MAX_TRY_COUNT = 1000;

function getCourseAccess({ stores, totals }) {
  return createCourseAccess(COURSE, {
    ...totals,
    startedLessonIds: selectStartedLessonIds(stores),
    isPro: selectIsPro(stores),
  });
}

/** Returns the value one step along the control that the feedback names, among those that the panel offers. */
function getNextValue(step, patch, { controlId, correction }) {
  const definition = getControlDefinition(controlId);
  const value = getControlValue(patch, controlId);
  if (definition.kind === "switch") return !value;
  if (definition.kind === "choice") {
    const values = step.choices?.[controlId] ?? definition.options.map((option) => option.value);
    return values[(values.indexOf(value) + 1) % values.length];
  }
  const stepSize = 1 / (getKnobStepCount(patch, controlId) ?? CONTINUOUS_KNOB_STEP_COUNT);
  const position = getKnobPosition(patch, controlId) + (correction === "increase" ? stepSize : -stepSize);
  return getKnobValue(patch, controlId, position);
}

/** Returns a passing patch, reached from the feedback alone. */
function solvePatchMatch(step) {
  const store = createPatchStore(step.startPatch, () => {});
  for (let tryIndex = 0; tryIndex < MAX_TRY_COUNT; tryIndex++) {
    const { patch, setControl } = store.getState();
    const feedback = getFeedback(step, patch);
    if (!feedback) return patch;
    if (!step.controls.includes(feedback.controlId))
      throw new Error(`${step.id} grades ${feedback.controlId}, which is not on its panel`);
    setControl(feedback.controlId, getNextValue(step, patch, feedback));
  }
  throw new Error(`${step.id} did not pass within ${MAX_TRY_COUNT} tries`);
}

async function playLesson({ stores }, lessonId) {
  const lesson = loadLesson(lessonId);
  const { store, dispatchEvent } = createLessonRun(lesson, stores.progressActions);
  for (const step of lesson.steps) {
    if (step.kind === "patchMatch") solvePatchMatch(step);
    if (!isTutorialStep(step)) dispatchEvent({ type: "answered", isCorrect: true });
    dispatchEvent({ type: "continued" });
  }
  const { completion } = await new Promise((resolve) => store.subscribe(resolve));
  if (completion.status !== "saved") throw new Error(`${lessonId} ended with status "${completion.status}"`);
}

async function playCheckpoint({ stores }, actId) {
  const { name, step } = loadCheckpoint(actId);
  const pass = { actId, name, params: solvePatchMatch(step), isFirstTry: false };
  if (!(await stores.progressActions.passCheckpoint(pass))) throw new Error(`${step.id} was not saved`);
}

async function playItem(device, { kind, actId, lessonId }) {
  const access = getCourseAccess(device);
  const state = kind === "lesson" ? access.getLessonState(lessonId) : access.getCheckpointState(actId);
  if (state !== "available")
    throw new Error(`${kind} ${lessonId ?? actId} must be available, got "${state}"`);

  if (kind === "lesson") await playLesson(device, lessonId);
  else await playCheckpoint(device, actId);
}

describe("a Pro learner who plays every lesson and checkpoint in order", () => {
  let device;

  beforeAll(async () => {
    device = await launchGuest({ isPro: true });
    for (const item of listCourseItems(COURSE)) await playItem(device, item);
    await device.launch();
  }, COURSE_TIMEOUT_MS);

  it("completes all 29 modules", () => {
    const { getModuleState } = getCourseAccess(device);

    expect(COURSE.modules.filter(({ id }) => getModuleState(id) === "complete")).toHaveLength(29);
  });

  it("keeps the seven checkpoint patches with their act tags", () => {
    expect(device.presets).toMatchObject([
      { name: "Glass Bell", actId: 7 },
      { name: "Evolving Pad", actId: 6 },
      { name: "Synthwave Lead", actId: 5 },
      { name: "Dream Keys", actId: 4 },
      { name: "Wobble Bass", actId: 3 },
      { name: "Retro Pluck", actId: 2 },
      { name: "Soft Keys", actId: 1 },
    ]);
  });

  it("earns 2,090 XP from 116 perfect lessons and seven checkpoints", () => {
    expect(device.totals.xp).toBe(2090);
  });
});
