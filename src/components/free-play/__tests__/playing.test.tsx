import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { loadSequence } from "@/src/data/course/loadContent";
import { openTab, pressButton, pressByRole } from "@/test/renderApp";
import { renderFreePlay } from "@/test/renderFreePlay";
import { dragControl, getKnob, setLayoutSize, touchKey } from "@/test/synthGestures";

async function renderHeldNote() {
  AppState.addEventListener.mockClear();
  const services = await renderFreePlay();
  await touchKey("down", "C");
  return services;
}

async function addRoute(name) {
  await pressButton("Add route");
  await pressButton(name);
}

describe("the keyboard", () => {
  it("takes the audio session for its first note", async () => {
    const { audioSession } = await renderHeldNote();

    expect(audioSession.isActive).toBe(true);
  });

  it("plays C4 after an octave shift", async () => {
    const { synthEngine } = await renderFreePlay();
    await pressButton("Octave up");

    await touchKey("down", "C");

    expect(synthEngine.heldNotes).toEqual([60]);
  });

  it.each([
    ["an octave change", () => pressButton("Octave down")],
    ["a section change", () => pressByRole("tab", "Env")],
  ])("releases a note that was held through %s", async (_, change) => {
    const { synthEngine } = await renderHeldNote();
    await change();

    await touchKey("up", "C");

    expect(synthEngine.heldNotes).toEqual([]);
  });

  it("stops a held note when another screen opens", async () => {
    const { synthEngine } = await renderHeldNote();

    await openTab("Path");

    expect(synthEngine.heldNotes).toEqual([]);
  });

  it("stops a held note in the background", async () => {
    const { synthEngine } = await renderHeldNote();

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")),
    );

    expect(synthEngine.heldNotes).toEqual([]);
  });
});

describe("the riff", () => {
  it("stops on a second press", async () => {
    const { synthEngine } = await renderFreePlay();
    await pressByRole("switch", "Riff");

    await pressByRole("switch", "Riff");

    expect(synthEngine.sequence).toBeNull();
  });

  it("resumes after an interruption", async () => {
    const { synthEngine, audioSession } = await renderFreePlay();
    await pressByRole("switch", "Riff");
    act(() => audioSession.simulateFocusLoss());

    await pressButton("Resume");

    expect(synthEngine.sequence).toBe(loadSequence("act4-keys"));
  });

  it("plays on a retry after the output failed to start", async () => {
    const { synthEngine } = await renderFreePlay();
    synthEngine.isOutputFailing = true;
    await pressByRole("switch", "Riff");
    synthEngine.isOutputFailing = false;

    await pressButton("Try again");

    expect(synthEngine.sequence).toBe(loadSequence("act4-keys"));
  });

  it("suggests headphones on the speaker", async () => {
    const { audioSession } = await renderFreePlay();
    act(() => audioSession.setRoute("speaker"));

    await pressByRole("switch", "Riff");

    expect(await screen.findByText("Headphones help")).toBeOnTheScreen();
  });
});

it("restores the engine's value when a drag is undone", async () => {
  const { synthEngine } = await renderHeldNote();
  await dragControl("osc1.level", { y: 100 });

  await pressButton("Undo edit");

  expect(synthEngine.patch.osc1.level).toBe(0.8);
});

it("shows an edit that was undone while its section was hidden", async () => {
  await renderFreePlay();
  await dragControl("osc1.level", { y: 100 });
  await pressByRole("tab", "Env");
  await pressButton("Undo edit");

  await pressByRole("tab", "Osc");

  expect(getKnob("Oscillator 1 level")).toHaveAccessibilityValue({ text: "80%" });
});

it.each([
  [
    "the decay's handle down sets the sustain",
    { x: 70, y: 10 },
    { y: 60 },
    { a: 0.005, d: 0.3, s: 0.4, r: 0.05 },
  ],
  [
    "the release's handle right sets the release",
    { x: 240, y: 100 },
    { x: 90 },
    { a: 0.005, d: 0.3, s: 1, r: 10 },
  ],
])("dragging %s", async (_, start, offset, expectedEnvelope) => {
  const { synthEngine } = await renderHeldNote();
  await pressByRole("tab", "Env");
  await setLayoutSize("Envelope shape", 318, 118);

  await dragControl("ampEnv", offset, start);

  expect(synthEngine.patch.ampEnv).toEqual(expectedEnvelope);
});

describe("the matrix", () => {
  it("sends a new route to the engine with an audible amount", async () => {
    const { synthEngine } = await renderHeldNote();
    await pressByRole("tab", "Mod");
    await pressButton("Add route");
    await pressByRole("radio", "Velocity");

    await pressButton("Velocity to cutoff");

    expect(synthEngine.patch.mod).toEqual([{ source: "velocity", dest: "filter.cutoffHz", amount: 0.5 }]);
  });

  it("starts a vibrato at half a semitone", async () => {
    await renderFreePlay();
    await pressByRole("tab", "Mod");

    await addRoute("LFO to pitch");

    expect(getKnob("LFO to pitch")).toHaveAccessibilityValue({ text: "+50 cents" });
  });

  it("removes a route from the engine", async () => {
    const { synthEngine } = await renderHeldNote();
    await pressByRole("tab", "Mod");
    await addRoute("LFO to FM");

    await pressButton("Remove LFO to FM");

    expect(synthEngine.patch.mod).toEqual([]);
  });

  it("offers no ninth route", async () => {
    await renderFreePlay();
    await pressByRole("tab", "Mod");

    for (const destination of [
      "pitch",
      "position",
      "noise",
      "cutoff",
      "resonance",
      "volume",
      "FM",
      "ring mod",
    ]) {
      await addRoute(`LFO to ${destination}`);
    }

    expect(screen.queryByRole("button", { name: "Add route" })).toBeNull();
  });
});
