import { INIT_PATCH } from "../../synth/patch";
import { restorePatch } from "../restorePatch";

it("gives missing fields their defaults", () => {
  expect(restorePatch({ fm: 0.5 })).toEqual({ ...INIT_PATCH, fm: 0.5 });
});

it("keeps the fields of a newer release", () => {
  expect(restorePatch({ unison: 4, filter: { slope: 24 } })).toMatchObject({
    unison: 4,
    filter: { slope: 24 },
  });
});

it("resets only the section that it cannot play", () => {
  expect(restorePatch({ osc1: { wavetable: "choir" }, fm: 0.5 })).toMatchObject({
    osc1: { wavetable: "saw" },
    fm: 0.5,
  });
});
