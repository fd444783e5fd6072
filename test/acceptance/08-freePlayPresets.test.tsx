import { screen } from "@testing-library/react-native";

import { pressButton } from "../renderApp";
import {
  listPresetNames,
  openMyPatches,
  relaunchFreePlay,
  renderFreePlay,
  typePatchName,
} from "../renderFreePlay";

async function savePadTwice() {
  for (const name of ["Pad", "Pad"]) {
    await pressButton("Save");
    typePatchName(name);
    await pressButton("Save patch");
  }
}

it("starts with My Patches empty", async () => {
  await renderFreePlay();

  await openMyPatches();

  expect(screen.getByRole("heading", { name: "No patches yet – open Free Play." })).toBeOnTheScreen();
});

it('saves a second "Pad" as "Pad 2"', async () => {
  await renderFreePlay();

  await savePadTwice();

  await openMyPatches();
  expect(listPresetNames()).toEqual(["Pad 2", "Pad"]);
});

it('has no "Pad" after it is deleted and the app relaunches', async () => {
  const services = await renderFreePlay();
  await savePadTwice();
  await openMyPatches();
  await pressButton("Options for Pad");
  await pressButton("Delete");

  await relaunchFreePlay(services);

  await openMyPatches();
  expect(listPresetNames()).toEqual(["Pad 2"]);
});
