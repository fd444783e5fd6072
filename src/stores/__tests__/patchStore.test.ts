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

describe("the patch that labels show", () => {
  function dragFm(values) {
    jest.useFakeTimers();
    const store = createPatchStore(INIT_PATCH, () => {});
    store.getState().beginDrag();
    for (const value of values) store.getState().setControl("fm", value);
    return store;
  }

  it("follows an edit outside a drag at once", () => {
    const store = createPatchStore(INIT_PATCH, () => {});

    store.getState().setControl("fm", 0.5);

    expect(store.getState().labelPatch.fm).toBe(0.5);
  });

  it("follows only the first of a drag's quick moves", () => {
    expect(dragFm([0.4, 0.5]).getState().labelPatch.fm).toBe(0.4);
  });

  it("catches up with a finger that has stopped", () => {
    const store = dragFm([0.4, 0.5]);

    jest.advanceTimersByTime(100);

    expect(store.getState().labelPatch.fm).toBe(0.5);
  });

  it("catches up when the drag ends", () => {
    const store = dragFm([0.4, 0.5]);

    store.getState().endDrag();

    expect(store.getState().labelPatch.fm).toBe(0.5);
  });
});
