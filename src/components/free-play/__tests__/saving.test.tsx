import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/renderApp";
import {
  choosePatchMenuItem,
  listPresetNames,
  openMyPatches,
  relaunchFreePlay,
  renderFreePlay,
  saveAsPreset,
  typePatchName,
} from "@/test/renderFreePlay";
import { dragControl, getKnob } from "@/test/synthGestures";

/** Returns the header's name and status, such as "Pad, Saved". */
function getHeaderText() {
  const header = screen.getByRole("button", { name: /Open My Patches$/ });
  return header.props.accessibilityLabel.replace(". Open My Patches", "");
}

/** "Pad" is saved with no sub, and its sub level is then turned to 50%. */
async function renderEditedPad() {
  const services = await renderFreePlay();
  await saveAsPreset("Pad");
  await dragControl("sub.level", { y: -100 });
  return services;
}

describe("a name", () => {
  it.each([
    ["40 emoji", "🎹".repeat(40), "🎹".repeat(40)],
    ["a combining accent", "Cafe\u0301", "Caf\u00e9"],
    ["right-to-left text", "باس عميق", "باس عميق"],
    ["surrounding spaces", "  Pad  ", "Pad"],
  ])("with %s survives a relaunch", async (_, typedName, expectedName) => {
    const services = await renderFreePlay();
    await saveAsPreset(typedName);

    await relaunchFreePlay(services);

    expect(getHeaderText()).toBe(`${expectedName}, Saved`);
  });

  it.each([
    ["only spaces", "   ", "Give your patch a name."],
    ["41 characters", "a".repeat(41), "That's 1 character over the limit of 40."],
  ])("with %s gets a message", async (_, typedName, expectedMessage) => {
    await renderFreePlay();

    await saveAsPreset(typedName);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("stays in the form when the write fails", async () => {
    const { database } = await renderFreePlay();
    database.failWrites();

    await saveAsPreset("Night Drive");

    expect(screen.getByLabelText("Patch name")).toHaveDisplayValue("Night Drive");
  });
});

describe("an unsaved edit", () => {
  it("marks the patch as edited", async () => {
    await renderEditedPad();

    expect(getHeaderText()).toBe("Pad, Edited");
  });

  it("survives a relaunch", async () => {
    const services = await renderEditedPad();

    await relaunchFreePlay(services);

    expect(getKnob("Sub level")).toHaveAccessibilityValue({ text: "50%" });
  });

  it("is written over its preset by Save", async () => {
    await renderEditedPad();

    await pressButton("Save");

    await openMyPatches();
    await pressButton("Options for Pad");
    await pressButton("Open in Free Play");
    expect(getKnob("Sub level")).toHaveAccessibilityValue({ text: "50%" });
  });

  it.each([
    ["Cancel", "50%"],
    ["Discard changes", "0%"],
  ])("asks before a new patch replaces it, and %s leaves the sub at %s", async (answer, expectedText) => {
    await renderEditedPad();
    await choosePatchMenuItem("New patch");

    await pressButton(answer);

    expect(getKnob("Sub level")).toHaveAccessibilityValue({ text: expectedText });
  });

  it("can be named and saved before a new patch replaces it", async () => {
    await renderFreePlay();
    await dragControl("sub.level", { y: -100 });
    await choosePatchMenuItem("New patch");
    await pressButton("Save changes");
    typePatchName("Rumble");

    await pressButton("Save patch");

    await openMyPatches();
    expect(listPresetNames()).toEqual(["Rumble"]);
  });

  it("stays open when saving it first fails", async () => {
    const { database } = await renderEditedPad();
    await choosePatchMenuItem("New patch");
    database.failWrites();

    await pressButton("Save changes");

    expect(getHeaderText()).toBe("Pad, Edited");
  });

  it("stays unsaved when its preset is renamed", async () => {
    await renderEditedPad();
    await choosePatchMenuItem("Rename");
    typePatchName("Warm Pad");

    await pressButton("Save name");

    expect(getHeaderText()).toBe("Warm Pad, Edited");
  });
});

it("opens the copy of a duplicated preset", async () => {
  await renderFreePlay();
  await saveAsPreset("Pad");
  await choosePatchMenuItem("Duplicate");

  await pressButton("Open copy");

  expect(getHeaderText()).toBe("Pad 2, Saved");
});

it("restores the open preset when its deletion is undone", async () => {
  await renderFreePlay();
  await saveAsPreset("Pad");
  await choosePatchMenuItem("Delete");

  await pressButton("Undo");

  expect(getHeaderText()).toBe("Pad, Saved");
});

it("keeps the sound open, unsaved, when its preset is deleted", async () => {
  await renderFreePlay();
  await saveAsPreset("Pad");

  await choosePatchMenuItem("Delete");

  expect(getHeaderText()).toBe("Pad, Not saved");
});
