import { COURSE, getControlsTaughtThroughAct } from "@/src/data/course/course";

import { createControlPages } from "../controlPages";

describe.each(COURSE.acts.map(({ id }) => id))("the checkpoint of act %d", (actId) => {
  const controlIds = getControlsTaughtThroughAct(actId);

  it("has each taught control on exactly one page", () => {
    const pagedIds = createControlPages(controlIds).flatMap((page) => page.controlIds);

    expect(pagedIds.sort()).toEqual([...controlIds].sort());
  });

  it("has no page with more than six controls", () => {
    expect(createControlPages(controlIds).filter((page) => page.controlIds.length > 6)).toEqual([]);
  });
});

it("keeps a small section on one page", () => {
  expect(createControlPages(["ampEnv.a", "fm", "filtEnv.d"])).toEqual([
    { section: "osc", title: "Osc", controlIds: ["fm"] },
    { section: "env", title: "Env", controlIds: ["ampEnv.a", "filtEnv.d"] },
  ]);
});
