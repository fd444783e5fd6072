import { createCourseAccess, type LearnerProgress } from "../courseAccess";

const OUTLINE = {
  acts: [{ id: 1 }, { id: 2 }],
  modules: [
    { id: 1, actId: 1, isFree: true, lessonIds: ["m01-l1", "m01-l2"] },
    { id: 2, actId: 1, isFree: false, lessonIds: ["m02-l1"] },
    { id: 3, actId: 2, isFree: false, lessonIds: ["m03-l1"] },
  ],
};
const MODULE_IDS = [1, 2, 3];
const MODULE_1_LESSON_IDS = ["m01-l1", "m01-l2"];
const ACT_1_LESSON_IDS = [...MODULE_1_LESSON_IDS, "m02-l1"];

function buildFreeAccess(learner: Partial<LearnerProgress> = {}) {
  const noProgress = {
    completedLessonIds: [],
    startedLessonIds: [],
    checkpointActIds: [],
    placementActIds: [],
  };
  return createCourseAccess(OUTLINE, { ...noProgress, isPro: false, ...learner });
}

function buildProAccess(learner: Partial<LearnerProgress> = {}) {
  return buildFreeAccess({ ...learner, isPro: true });
}

describe("a free learner", () => {
  it("has Module 1 open, and meets the Pro lock before the order lock", () => {
    expect(MODULE_IDS.map(buildFreeAccess().getModuleState)).toEqual(["available", "proLocked", "proLocked"]);
  });

  it("starts lessons in order", () => {
    expect(MODULE_1_LESSON_IDS.map(buildFreeAccess().getLessonState)).toEqual(["available", "orderLocked"]);
  });

  it("has a lesson in progress once it is started", () => {
    expect(buildFreeAccess({ startedLessonIds: ["m01-l1"] }).getLessonState("m01-l1")).toBe("inProgress");
  });

  it.each(["startedLessonIds", "completedLessonIds"])(
    "has a module in progress with one of its lessons in %s",
    (field) => {
      expect(buildFreeAccess({ [field]: ["m01-l1"] }).getModuleState(1)).toBe("inProgress");
    },
  );

  it("continues to the Pro-locked Module 2 after Module 1", () => {
    expect(buildFreeAccess({ completedLessonIds: MODULE_1_LESSON_IDS }).nextItem).toEqual({
      kind: "lesson",
      actId: 1,
      moduleId: 2,
      lessonId: "m02-l1",
    });
  });

  it("cannot take a placement test", () => {
    expect(buildFreeAccess().getPlacementState(1)).toBe("proLocked");
  });
});

describe("a Pro learner", () => {
  it("reaches modules in order", () => {
    const access = buildProAccess({ completedLessonIds: MODULE_1_LESSON_IDS });

    expect(MODULE_IDS.map(access.getModuleState)).toEqual(["complete", "available", "orderLocked"]);
  });

  it("has a checkpoint locked while a module of its act is unfinished", () => {
    expect(buildProAccess({ completedLessonIds: MODULE_1_LESSON_IDS }).getCheckpointState(1)).toBe(
      "orderLocked",
    );
  });

  it("has a checkpoint open when its act's modules are complete", () => {
    expect(buildProAccess({ completedLessonIds: ACT_1_LESSON_IDS }).getCheckpointState(1)).toBe("available");
  });

  it("has the next act locked until the checkpoint is passed", () => {
    expect(buildProAccess({ completedLessonIds: ACT_1_LESSON_IDS }).getModuleState(3)).toBe("orderLocked");
  });

  it("has the next act open when the checkpoint is passed", () => {
    const access = buildProAccess({ completedLessonIds: ACT_1_LESSON_IDS, checkpointActIds: [1] });

    expect(access.getModuleState(3)).toBe("available");
  });

  it("has nothing to continue when the course is complete", () => {
    const access = buildProAccess({
      completedLessonIds: [...ACT_1_LESSON_IDS, "m03-l1"],
      checkpointActIds: [1, 2],
    });

    expect(access.nextItem).toBeNull();
  });

  it("can take the placement test of the current act only", () => {
    expect([1, 2].map(buildProAccess().getPlacementState)).toEqual(["available", "orderLocked"]);
  });
});

describe("a passed placement test", () => {
  const access = buildProAccess({ placementActIds: [1] });

  it("marks its act's modules complete", () => {
    expect(MODULE_IDS.map(access.getModuleState)).toEqual(["complete", "complete", "orderLocked"]);
  });

  it("opens the checkpoint", () => {
    expect(access.getCheckpointState(1)).toBe("available");
  });

  it("leaves every lesson available", () => {
    expect(ACT_1_LESSON_IDS.map(access.getLessonState)).toEqual(["available", "available", "available"]);
  });
});

describe("when Pro ends", () => {
  const access = buildFreeAccess({ completedLessonIds: ACT_1_LESSON_IDS });

  it("locks a completed module", () => {
    expect(access.getModuleState(2)).toBe("proLocked");
  });

  it("locks the checkpoint", () => {
    expect(access.getCheckpointState(1)).toBe("proLocked");
  });

  it("keeps the progress", () => {
    expect(access.isModuleComplete(2)).toBe(true);
  });
});

it("names a lesson that the outline lacks", () => {
  expect(() => buildFreeAccess().getLessonState("m09-l9")).toThrow('outline has no lesson with id "m09-l9"');
});
