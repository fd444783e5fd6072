import { INIT_PATCH } from "@/domain/synth/patch";
import { buildFullMatrixPatch } from "@/test/builders/patches";

import { createPatchStore } from "../patchStore";

it("calls the control listener before any subscriber", () => {
  const calls = [];
  const store = createPatchStore(INIT_PATCH, () => calls.push("listener"));
  store.subscribe(() => calls.push("subscriber"));

  store.getState().setControl("fm", 0.5);

  expect(calls).toEqual(["listener", "subscriber"]);
});

it("does not call the listener for an unchanged value", () => {
  const listener = jest.fn();
  const store = createPatchStore(INIT_PATCH, listener);

  store.getState().setControl("osc1.wavetable", "saw");

  expect(listener).not.toHaveBeenCalled();
});

it("keeps a full matrix when a ninth route is set", () => {
  const store = createPatchStore(buildFullMatrixPatch(), () => {});

  store.getState().setControl("mod.lfo.pitch", 0.5);

  expect(store.getState().patch).toEqual(buildFullMatrixPatch());
});
