import { act, screen } from "@testing-library/react-native";
import * as fc from "fast-check";

import { FakeSynthEngine } from "@/test/fakes/FakeSynthEngine";
import { runAccessibilityAction, setLayoutSize, touchKey } from "@/test/synthGestures";

import { renderSynthPart } from "./renderSynthPart";
import { Keyboard } from "../keyboard/Keyboard";
import { findKeyPress, layOutKeys } from "../keyboard/keyLayout";
import { NoteTracker } from "../keyboard/NoteTracker";

function buildListeners() {
  const engine = new FakeSynthEngine();
  const listeners = { onNoteStart: engine.startNote.bind(engine), onNoteStop: engine.stopNote.bind(engine) };
  return { engine, listeners };
}

function renderKeyboard(props = {}) {
  const { engine, listeners } = buildListeners();
  const { leaveScreen } = renderSynthPart(() => <Keyboard lowestNote={60} {...listeners} {...props} />);
  return { engine, leaveScreen };
}

async function tapKey(keyName) {
  await touchKey("down", keyName);
  await touchKey("up", keyName);
}

it("holds a note for each finger", async () => {
  const { engine } = renderKeyboard();
  await touchKey("down", "C");

  await touchKey("down", "G", { touchId: 1 });

  expect(engine.heldNotes).toEqual([60, 67]);
});

it("starts the next note of a glissando before it stops the last", async () => {
  const events = [];
  renderKeyboard({
    onNoteStart: (note) => events.push(`start ${note}`),
    onNoteStop: (note) => events.push(`stop ${note}`),
  });
  await touchKey("down", "C");

  await touchKey("move", "D");

  expect(events).toEqual(["start 60", "start 62", "stop 60"]);
});

it("keeps a note while one of two fingers is still on its key", async () => {
  const { engine } = renderKeyboard();
  await touchKey("down", "C");
  await touchKey("down", "C", { touchId: 1 });

  await touchKey("up", "C");

  expect(engine.heldNotes).toEqual([60]);
});

it.each([
  [0, 0.25],
  [1, 1],
])("plays a touch at depth %d with velocity %d", async (depth, expectedVelocity) => {
  const { engine } = renderKeyboard();

  await touchKey("down", "E", { depth });

  expect(engine.noteHistory).toEqual([{ noteNumber: 64, velocity: expectedVelocity }]);
});

it.each([
  ["a black key over a white one", { x: 0.125, y: 0.3 }, 61],
  ["the white key below a black one", { x: 0.13, y: 0.7 }, 62],
  ["the lowest key left of the keyboard", { x: -0.2, y: 0.5 }, 60],
  ["the highest key right of the keyboard", { x: 1.2, y: 0.5 }, 72],
])("finds %s", (_, { x, y }, expectedNote) => {
  expect(findKeyPress(layOutKeys(60, 320), x, y).noteNumber).toBe(expectedNote);
});

it("shows two octaves on a tablet", async () => {
  renderKeyboard();

  await setLayoutSize("Keyboard", 788, 240);

  expect(screen.getAllByRole("button")).toHaveLength(25);
});

it("stops its notes when its screen loses focus", async () => {
  const { engine, leaveScreen } = renderKeyboard();
  await touchKey("down", "C");

  leaveScreen();

  expect(engine.heldNotes).toEqual([]);
});

it("stops its notes when it unmounts", async () => {
  const { engine } = renderKeyboard();
  await touchKey("down", "C");

  screen.unmount();

  expect(engine.heldNotes).toEqual([]);
});

describe("with hold on", () => {
  it("keeps a note after its key is released", async () => {
    const { engine } = renderKeyboard({ isHoldOn: true });

    await tapKey("C");

    expect(engine.heldNotes).toEqual([60]);
  });

  it("replaces the held note with the next one", async () => {
    const { engine } = renderKeyboard({ isHoldOn: true });
    await tapKey("C");

    await tapKey("E");

    expect(engine.heldNotes).toEqual([64]);
  });

  it("does not keep the note of a cancelled touch", async () => {
    const { engine } = renderKeyboard({ isHoldOn: true });
    await touchKey("down", "C");

    await touchKey("cancel", "C");

    expect(engine.heldNotes).toEqual([]);
  });
});

it.each([
  [500, [66]],
  [1000, []],
])("%d ms after a screen reader activates F sharp, holds %j", async (elapsedMs, expectedNotes) => {
  const { engine } = renderKeyboard();
  await runAccessibilityAction(screen.getByRole("button", { name: "F sharp 4" }), "activate");

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(engine.heldNotes).toEqual(expectedNotes);
});

it("leaves no note sounding after any touches, once the fingers lift and hold is off", () => {
  const touchIds = [0, 1, 2];
  const operations = fc.record({
    method: fc.constantFrom("startTouch", "moveTouch", "endTouch", "cancelTouch", "setHold"),
    touchId: fc.constantFrom(...touchIds),
    noteNumber: fc.integer({ min: 60, max: 63 }),
    isHoldOn: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(operations, { minLength: 10, maxLength: 40 }), (sequence) => {
      const { engine, listeners } = buildListeners();
      const tracker = new NoteTracker(listeners, () => {});
      for (const { method, touchId, noteNumber, isHoldOn } of sequence) {
        if (method === "setHold") tracker.setHold(isHoldOn);
        else tracker[method](touchId, { noteNumber, velocity: 1 });
      }

      touchIds.forEach((touchId) => tracker.endTouch(touchId));
      tracker.setHold(false);

      expect(engine.heldNotes).toEqual([]);
    }),
    { seed: 1 },
  );
});
