import { createPatch, INIT_PATCH } from "@/domain/synth/patch";
import { launchGuest } from "@/test/builders/TestDevice";

import { getPresetPatch } from "../presetState";

const DARK_PATCH = createPatch({ filter: { cutoffHz: 300 } });

async function launchWithPreset(learner: Parameters<typeof launchGuest>[0] = { presets: ["Pad"] }) {
  const device = await launchGuest(learner);
  return { device, actions: device.stores.presetActions, presetId: device.presets[0]!.id };
}

it("numbers a second preset with the same name, and lists it first", async () => {
  const device = await launchGuest();

  await Promise.all([device.savePreset("Pad"), device.savePreset("Pad")]);

  expect(device.presets.map(({ name }) => name)).toEqual(["Pad 2", "Pad"]);
});

it.each(["808", "null", "Café \u{1F3B9}", "צליל", `"); DROP TABLE records; --`])(
  "reads back the name %s",
  async (name) => {
    const device = await launchGuest();
    const preset = await device.savePreset(name);

    await device.launch();

    expect(device.presets).toEqual([{ ...preset, name }]);
  },
);

it("saves an edited patch", async () => {
  const { device, actions, presetId } = await launchWithPreset();
  await actions.updatePreset(presetId, DARK_PATCH);

  await device.launch();

  expect(device.presets.map(getPresetPatch)).toEqual([DARK_PATCH]);
});

it("lets a rename change only the case", async () => {
  const { actions, presetId } = await launchWithPreset();

  expect(await actions.renamePreset(presetId, "PAD")).toMatchObject({ name: "PAD" });
});

it("numbers a rename to a name that is taken", async () => {
  const { actions, presetId } = await launchWithPreset({ presets: ["Pad", "Bass"] });

  expect(await actions.renamePreset(presetId, "bass")).toMatchObject({ name: "bass 2" });
});

it("keeps a checkpoint patch's act tag through a rename", async () => {
  const { actions, presetId } = await launchWithPreset("checkpoint2Open");

  expect(await actions.renamePreset(presetId, "My Keys")).toMatchObject({ origin: "checkpoint", actId: 1 });
});

it("duplicates a checkpoint patch as an ordinary preset", async () => {
  const { actions, presetId } = await launchWithPreset("checkpoint2Open");

  expect(await actions.duplicatePreset(presetId)).toMatchObject({
    name: "Soft Keys 2",
    origin: "freeplay",
    actId: null,
  });
});

describe("a deleted preset", () => {
  async function launchWithDeletedPreset() {
    const fixture = await launchWithPreset();
    await fixture.actions.deletePreset(fixture.presetId);
    return fixture;
  }

  it("stays deleted after a relaunch", async () => {
    const { device } = await launchWithDeletedPreset();

    await device.launch();

    expect(device.presets).toEqual([]);
  });

  it("frees its name", async () => {
    const { device } = await launchWithDeletedPreset();

    expect(await device.savePreset("Pad")).toMatchObject({ name: "Pad" });
  });

  it("is restored under a free name", async () => {
    const { device, actions, presetId } = await launchWithDeletedPreset();
    await device.savePreset("Pad");

    expect(await actions.restorePreset(presetId)).toMatchObject({ id: presetId, name: "Pad 2" });
  });
});

it("keeps an unsaved Free Play edit across a relaunch", async () => {
  const device = await launchGuest();
  const draft = {
    name: "Init",
    presetId: null,
    sequenceId: null,
    savedParams: INIT_PATCH,
    params: DARK_PATCH,
  };
  await device.stores.presetActions.saveFreePlayDraft(draft);

  await device.launch();

  expect(device.stores.presets.getState().freePlayDraft).toEqual(draft);
});
