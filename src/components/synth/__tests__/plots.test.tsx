import { act } from "@testing-library/react-native";
import { Profiler } from "react";

import { PLOT_KINDS } from "@/domain/course/steps";
import { CONTROL_IDS, getControlDefinition, setControlValue } from "@/domain/synth/controls";
import { getKnobValue } from "@/domain/synth/knobPositions";
import { createPatch } from "@/domain/synth/patch";
import { EFFECTS } from "@/domain/synth/patchParams";
import { FakeSynthEngine } from "@/test/fakes/FakeSynthEngine";
import { setLayoutSize, startDrag } from "@/test/synthGestures";

import { Control } from "../Control";
import { renderSynthPart } from "./renderSynthPart";
import { createLevelSampler, createScopeSampler } from "../plots/livePaths";
import { drawControl, drawPlotKind } from "../plots/patchDrawings";
import { StorePlot } from "../plots/Plot";
import { getPlotKind } from "../plots/plotKinds";

/** Every control affects this patch's sound. */
const RICH_PATCH = createPatch({
  osc2: { level: 0.7, semitone: 7 },
  filter: { cutoffHz: 1000 },
  ampEnv: { s: 0.5 },
  filtEnv: { s: 0.5 },
  lfo: { rateHz: 1.4 },
  fx: Object.fromEntries(EFFECTS.map((effect) => [effect, { on: true }])),
});

function sampleDrawing(drawing) {
  return drawing.flatMap((curve) => Array.from({ length: 201 }, (_, index) => curve(index / 200)));
}

/** Returns two values of the control. A knob's are at `knobPositions`. */
function getTwoValues(controlId, knobPositions) {
  const definition = getControlDefinition(controlId);
  if (definition.kind === "switch") return [false, true];
  if (definition.kind === "choice") return [definition.options[0].value, definition.options.at(-1).value];
  return knobPositions.map((position) => getKnobValue(RICH_PATCH, controlId, position));
}

describe("drawings of a patch", () => {
  it("show a difference between two values of every control", () => {
    const unchangedIds = CONTROL_IDS.filter((controlId) => {
      const [first, second] = getTwoValues(controlId, [0.6, 0.8]).map((value) =>
        sampleDrawing(drawControl(setControlValue(RICH_PATCH, controlId, value), controlId)),
      );
      return first.every((y, index) => Math.abs(y - second[index]) < 0.05);
    });

    expect(unchangedIds).toEqual([]);
  });

  it("stay inside the plot at both ends of every control", () => {
    const overflowingIds = CONTROL_IDS.filter((controlId) =>
      getTwoValues(controlId, [0, 1]).some((value) => {
        const patch = setControlValue(RICH_PATCH, controlId, value);
        const curves = [
          ...drawControl(patch, controlId),
          ...PLOT_KINDS.flatMap((kind) => drawPlotKind(patch, kind)),
        ];
        return !sampleDrawing(curves).every((y) => Math.abs(y) <= 1.001);
      }),
    );

    expect(overflowingIds).toEqual([]);
  });
});

it.each([
  ["osc2.position", "wave"],
  ["filter.resonance", "filter"],
  ["ampEnv.r", "ampEnvelope"],
  ["filtEnv.d", "filterEnvelope"],
  ["lfo.shape", "lfo"],
  ["mod.lfo.amp.level", "level"],
  ["mod.env2.filter.cutoffHz", "filter"],
  ["fx.delay.feedback", "level"],
  ["noise.level", "spectrum"],
  ["fm", "scope"],
  [undefined, "scope"],
])("explains %s with the %s plot", (controlId, expectedKind) => {
  expect(getPlotKind(controlId)).toBe(expectedKind);
});

describe("a live plot", () => {
  async function renderScope(onRender = () => {}) {
    const part = renderSynthPart((store) => (
      <Profiler id="scope" onRender={onRender}>
        <StorePlot store={store} kind="scope" />
      </Profiler>
    ));
    await setLayoutSize("Oscilloscope", 300, 100);
    return { ...part, getScopeSamples: jest.spyOn(part.synthEngine, "getScopeSamples") };
  }

  it("reads the engine 30 times a second", async () => {
    const { getScopeSamples } = await renderScope();

    act(() => jest.advanceTimersByTime(1000));

    expect(getScopeSamples).toHaveBeenCalledTimes(30);
  });

  it("stops reading the engine when its screen loses focus", async () => {
    const { getScopeSamples, leaveScreen } = await renderScope();
    leaveScreen();

    act(() => jest.advanceTimersByTime(1000));

    expect(getScopeSamples).not.toHaveBeenCalled();
  });

  it("draws frames without a React render", async () => {
    const onRender = jest.fn();
    const { synthEngine } = await renderScope(onRender);
    onRender.mockClear();
    synthEngine.scopeSamples = [0.5, -0.5];

    act(() => jest.advanceTimersByTime(1000));

    expect(onRender).not.toHaveBeenCalled();
  });

  it.each([
    ["fits a loud signal to the scope's height", 0.6, "M3 3L53 53L103 103"],
    ["draws a quiet signal smaller", 0.07, "M3 28L53 53L103 78"],
  ])("%s", (_, peak, expectedPath) => {
    const engine = Object.assign(new FakeSynthEngine(), { scopeSamples: [peak, 0, -peak] });

    expect(createScopeSampler(engine, { width: 106, height: 106 })()).toBe(expectedPath);
  });

  it("keeps earlier levels to the left of the newest", () => {
    const engine = Object.assign(new FakeSynthEngine(), { scopeSamples: [0.4] });
    const samplePath = createLevelSampler(engine, { width: 0, height: 100 });
    samplePath();
    engine.scopeSamples = [-0.2];

    const barLengths = samplePath().match(/v-[\d.]+/g);

    expect(barLengths.slice(-3)).toEqual(["v-0.1", "v-100", "v-50"]);
  });
});

it("renders only the dragged knob during a drag", async () => {
  const renderedIds = new Set();
  const wrapInProfiler = (id, element) => (
    <Profiler key={id} id={id} onRender={() => renderedIds.add(id)}>
      {element}
    </Profiler>
  );
  renderSynthPart((store) => [
    wrapInProfiler("plot", <StorePlot store={store} kind="filter" />),
    ...["filter.type", "filter.cutoffHz", "filter.resonance"].map((id) =>
      wrapInProfiler(id, <Control store={store} controlId={id} />),
    ),
  ]);
  await setLayoutSize("Filter curve", 300, 100);
  const drag = await startDrag("filter.cutoffHz");
  renderedIds.clear();

  await drag.moveBy({ y: 50 });

  expect([...renderedIds].sort()).toEqual(["filter.cutoffHz"]);
});
