import { fireEvent, screen } from "@testing-library/react-native";

import { INIT_PATCH } from "@/domain/synth/patch";
import { loadSequence } from "@/src/data/course/loadContent";
import { getFactoryPresets } from "@/src/data/factoryPresets";
import { advanceTimers, pressButton, pressByRole } from "@/test/renderApp";
import { listPresetNames, openMyPatches, renderFreePlay, typePatchName } from "@/test/renderFreePlay";

import { formatEditDate } from "../formatEditDate";

const [FACTORY_SOUND] = getFactoryPresets();

async function renderMyPatches(learner = { presets: ["Café Keys", "Night Drive", "Pad"] }) {
  const services = await renderFreePlay(learner);
  await openMyPatches();
  return services;
}

async function renderFactoryPreview() {
  const services = await renderMyPatches();
  await pressByRole("tab", "Factory sounds");
  await pressButton(new RegExp(`^${FACTORY_SOUND.name},`));
  return services;
}

function typeSearch(query) {
  fireEvent.changeText(screen.getByLabelText("Search patches"), query);
}

describe("search", () => {
  it("ignores case, accents, spaces and word order", async () => {
    await renderMyPatches();

    typeSearch(" KEYS  cafe ");

    expect(listPresetNames()).toEqual(["Café Keys"]);
  });

  it("says when nothing matches", async () => {
    await renderMyPatches();

    typeSearch("trumpet");

    expect(screen.getByRole("heading", { name: "No sounds match" })).toBeOnTheScreen();
  });
});

describe("a preview", () => {
  it("plays the sound on its riff", async () => {
    const { synthEngine } = await renderFactoryPreview();

    expect(synthEngine).toMatchObject({
      patch: FACTORY_SOUND.params,
      sequence: loadSequence(FACTORY_SOUND.sequenceId),
    });
  });

  it("stops on a second tap", async () => {
    const { synthEngine } = await renderFactoryPreview();

    await pressButton(/, Playing$/);

    expect(synthEngine.sequence).toBeNull();
  });

  it("stops after one pass", async () => {
    const { synthEngine } = await renderFactoryPreview();
    const { lengthBeats, tempoBpm } = synthEngine.sequence;

    await advanceTimers((60_000 * lengthBeats) / tempoBpm);

    expect(synthEngine.sequence).toBeNull();
  });

  it("stops when its preset is deleted", async () => {
    const { synthEngine } = await renderMyPatches();
    await pressButton(/^Pad,/);
    await pressButton("Options for Pad");

    await pressButton("Delete");

    expect(synthEngine.sequence).toBeNull();
  });

  it("leaves the sound in Free Play as it was", async () => {
    const { synthEngine } = await renderFactoryPreview();
    await pressButton("Back");

    await pressByRole("switch", "Riff");

    expect(synthEngine.patch).toEqual(INIT_PATCH);
  });

  it("offers to open its sound in Free Play", async () => {
    const { synthEngine } = await renderFactoryPreview();
    await pressButton(`Open ${FACTORY_SOUND.name}`);

    await pressByRole("switch", "Riff");

    expect(synthEngine.patch).toEqual(FACTORY_SOUND.params);
  });
});

it("lists a duplicate first", async () => {
  await renderMyPatches({ presets: ["Pad"] });
  await pressButton("Options for Pad");

  await pressButton("Duplicate");

  expect(listPresetNames()).toEqual(["Pad 2", "Pad"]);
});

it("puts a deleted preset back at its index on Undo", async () => {
  await renderMyPatches();
  await pressButton("Options for Night Drive");
  await pressButton("Delete");

  await pressButton("Undo");

  expect(listPresetNames()).toEqual(["Café Keys", "Night Drive", "Pad"]);
});

it("keeps the act tag of a renamed checkpoint patch", async () => {
  await renderMyPatches("checkpoint2Open");
  await pressButton("Options for Soft Keys");
  await pressButton("Rename");
  typePatchName("Sunday Keys");

  await pressButton("Save name");

  expect(screen.getByRole("button", { name: "Sunday Keys, Checkpoint, Act 1" })).toBeOnTheScreen();
});

it("renders one screen of a long list when it opens", async () => {
  await renderMyPatches({ presets: 200 });

  expect(listPresetNames()).toHaveLength(7);
});

it.each([
  ["2027-01-11T09:00", "Edited today"],
  ["2027-01-10T00:01", "Edited today"],
  ["2027-01-09T23:59", "Edited yesterday"],
  ["2027-01-04T12:00", "Edited 6 days ago"],
  ["2027-01-03T12:00", "Edited Jan 3, 2027"],
])("on January 10, describes an edit at local time %s as %s", (localTime, expectedText) => {
  expect(formatEditDate(new Date(localTime).toISOString(), "2027-01-10")).toBe(expectedText);
});
