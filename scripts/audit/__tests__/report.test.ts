import { buildNarrationStep } from "@/test/builders/steps";

import { auditUnit } from "../auditUnit";
import { formatReport } from "../report";

function buildResult(checks) {
  const fullChecks = checks.map((check, index) => ({
    stepId: `step-${index}`,
    rule: "audibility",
    isPassed: true,
    message: "figure",
    ...check,
  }));
  return {
    kind: "lesson",
    stepCategories: ["questions", "questions", "patch challenges"],
    checks: fullChecks,
  };
}

describe("formatReport", () => {
  it("counts the lessons and each kind of step", () => {
    expect(formatReport([buildResult([]), buildResult([])])).toContain(
      "2 lessons, 4 questions, 2 patch challenges",
    );
  });

  it("lists the ten narrowest margins, narrowest first", () => {
    const checks = Array.from({ length: 12 }, (_, index) => ({ margin: 12 - index }));

    expect(
      formatReport([buildResult(checks)])
        .match(/(?<=step-)\d+/g)
        .map(Number),
    ).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  it("names the step, the rule and the figure of a failure", () => {
    expect(formatReport([buildResult([{ isPassed: false }])])).toContain(
      "FAIL step-0 [audibility] figure\nFailed checks: 1",
    );
  });
});

describe("auditUnit", () => {
  it("fails a step that has no current trims", () => {
    const unit = {
      id: "untrimmed",
      kind: "dailyFamily",
      resolve: () => ({ backingTrackAsset: "act1", steps: [buildNarrationStep()] }),
    };

    expect(auditUnit(unit).checks).toMatchObject([{ stepId: "narration", rule: "trims", isPassed: false }]);
  });

  it("reports a malformed file as a failure", () => {
    const resolve = () => {
      throw new Error("lesson.json: title: missing");
    };

    expect(auditUnit({ id: "broken", kind: "lesson", resolve }).checks).toEqual([
      { stepId: "broken", rule: "format", isPassed: false, message: "lesson.json: title: missing" },
    ]);
  });
});
