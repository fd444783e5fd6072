import { buildMatchStep } from "@/test/builders/steps";

import { createPatch, INIT_PATCH } from "../../synth/patch";
import { createComparePatch, getCompareOrder } from "../comparison";

const TARGET = { sub: { level: 0.3 }, noise: { level: 0.9 }, fm: 0.6 };

it("orders the controls furthest off first", () => {
  const step = buildMatchStep(["sub.level", "noise.level", "fm"], TARGET);

  expect(getCompareOrder(step, INIT_PATCH)).toEqual(["noise.level", "fm", "sub.level"]);
});

it("keeps a control that the learner has matched", () => {
  const step = buildMatchStep(["fm", "sub.level"], TARGET);

  expect(getCompareOrder(step, createPatch({ fm: 0.6 }))).toEqual(["sub.level", "fm"]);
});

it("omits a control that started on its target and has not moved", () => {
  expect(getCompareOrder(buildMatchStep(["ring", "fm"], TARGET), INIT_PATCH)).toEqual(["fm"]);
});

it("creates the target with only one control at the learner's value", () => {
  const attempt = createPatch({ sub: { level: 1 }, fm: 0.1 });

  expect(createComparePatch(createPatch(TARGET), attempt, "fm")).toEqual(createPatch({ ...TARGET, fm: 0.1 }));
});
