import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createPatch } from "@/domain/synth/patch";
import { buildFullMatrixPatch } from "@/test/builders/patches";
import { dragControl, getKnob, runAccessibilityAction, startDrag, touchKnob } from "@/test/synthGestures";

import { Control } from "../Control";
import { renderSynthPart } from "./renderSynthPart";

const mockPlayTick = jest.fn();

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: () => mockPlayTick(),
  performAndroidHapticsAsync: () => mockPlayTick(),
}));

function renderControl(controlId, overrides = {}, props = {}) {
  mockPlayTick.mockClear();
  return renderSynthPart(
    (store) => <Control store={store} controlId={controlId} {...props} />,
    createPatch(overrides),
  );
}

describe("a knob", () => {
  it("turns half way for an upward drag of 100 points", async () => {
    const { synthEngine } = renderControl("fm");

    await dragControl("fm", { y: -100 });

    expect(synthEngine.patch.fm).toBe(0.5);
  });

  it("turns a quarter as far with the finger 100 points to the side", async () => {
    const { synthEngine } = renderControl("fm");

    await dragControl("fm", { x: -100, y: -100 });

    expect(synthEngine.patch.fm).toBe(0.125);
  });

  it("turns back at once after a drag beyond its end", async () => {
    const { synthEngine } = renderControl("fm");
    const drag = await startDrag("fm");
    await drag.moveBy({ y: -500 });

    await drag.moveBy({ y: -480 });

    expect(synthEngine.patch.fm).toBe(0.9);
  });

  it("adds up movements that are smaller than a step", async () => {
    renderControl("osc2.semitone");
    const drag = await startDrag("osc2.semitone");

    for (const y of [-1, -2, -3, -4]) await drag.moveBy({ y });

    expect(getKnob("Oscillator 2 pitch")).toHaveAccessibilityValue({ text: "+1 st" });
  });

  it.each([
    ["once for each step", "osc2.semitone", {}, 2],
    ["once at the center of a bipolar range", "filter.envAmount", { filter: { envAmount: -0.05 } }, 1],
    ["never in a continuous range", "fm", {}, 0],
  ])("ticks %s", async (_, controlId, overrides, expectedTickCount) => {
    renderControl(controlId, overrides);
    const drag = await startDrag(controlId);

    for (const y of [-2, -4, -6, -8, -10]) await drag.moveBy({ y });

    expect(mockPlayTick).toHaveBeenCalledTimes(expectedTickCount);
  });

  it("repeats its value above the finger during a drag", async () => {
    renderControl("fm");
    const drag = await startDrag("fm");

    await drag.moveBy({ y: -60 });

    expect(screen.getAllByText("30%", { hidden: true })).toHaveLength(2);
  });

  it("repeats its value from touch-down", async () => {
    renderControl("fm", { fm: 0.2 });

    await touchKnob("fm");

    expect(screen.getAllByText("20%", { hidden: true })).toHaveLength(2);
  });

  it("stops repeating its value after a touch that did not move", async () => {
    renderControl("fm", { fm: 0.2 });
    const touch = await touchKnob("fm");

    await touch.release();

    expect(screen.getAllByText("20%", { hidden: true })).toHaveLength(1);
  });

  it("ends its drag when the finger lifts", async () => {
    const { store } = renderControl("fm");

    await dragControl("fm", { y: -60 });

    expect(store.getState().dragCount).toBe(0);
  });

  it("ends its drag when it unmounts under the finger", async () => {
    const { store } = renderControl("fm");
    await startDrag("fm");

    screen.unmount();

    expect(store.getState().dragCount).toBe(0);
  });

  it("returns to its starting value on a double tap", async () => {
    const { synthEngine } = renderControl("fm", { fm: 0.2 });
    await dragControl("fm", { y: -100 });

    act(() => fireGestureHandler(getByGestureTestId("reset:fm")));

    expect(synthEngine.patch.fm).toBe(0.2);
  });

  it("moves a synced rate to the next note division on increment", async () => {
    renderControl("lfo.rateHz", { lfo: { sync: true, rateHz: 2 } });

    await runAccessibilityAction(getKnob("LFO rate"), "increment");

    expect(getKnob("LFO rate")).toHaveAccessibilityValue({ text: "1/4 triplet" });
  });

  it("reads its value in real units after a decrement", async () => {
    renderControl("filter.cutoffHz");

    await runAccessibilityAction(getKnob("Filter cutoff"), "decrement");

    expect(getKnob("Filter cutoff")).toHaveAccessibilityValue({ text: "16.8 kHz" });
  });

  it("ignores a screen reader while it is disabled", async () => {
    renderControl("fm", {}, { isDisabled: true });

    await runAccessibilityAction(getKnob("FM amount"), "increment");

    expect(getKnob("FM amount")).toHaveAccessibilityValue({ text: "0%" });
  });

  it("is disabled for a route that a full matrix has no slot for", () => {
    renderControl("mod.lfo.pitch", buildFullMatrixPatch());

    expect(getKnob("LFO to pitch")).toBeDisabled();
  });

  it("explains itself after a long press on its label", () => {
    renderControl("ampEnv.a");

    fireEvent(screen.getByText("Attack", { hidden: true }), "longPress");

    expect(screen.getByText("How long a note takes to fade in.")).toBeOnTheScreen();
  });
});

describe("a selector", () => {
  it("checks the option that was pressed", () => {
    renderControl("osc1.wavetable");

    fireEvent.press(screen.getByRole("radio", { name: "Organ" }));

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Organ");
  });

  it("offers only the given options", () => {
    renderControl("osc1.wavetable", {}, { optionValues: ["saw", "sine"] });

    expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
      "Sine",
      "Saw",
    ]);
  });
});

it("turns a switch off when it is pressed while on", () => {
  renderControl("hardSync", { hardSync: true });

  fireEvent.press(screen.getByRole("switch", { name: "Hard sync" }));

  expect(screen.getByRole("switch", { name: "Hard sync" })).not.toBeChecked();
});
