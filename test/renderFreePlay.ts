import { fireEvent, screen } from "@testing-library/react-native";

import { openTab, pressButton, relaunchApp, renderApp, type TestServices } from "./renderApp";

export async function renderFreePlay(learner: Parameters<typeof renderApp>[0] = "newGuest") {
  const services = await renderApp(learner);
  await openTab("Free Play");
  return services;
}

export async function relaunchFreePlay(services: TestServices) {
  await relaunchApp(services);
  await openTab("Free Play");
}

export function openMyPatches() {
  return pressButton(/Open My Patches$/);
}

export async function choosePatchMenuItem(label: string) {
  await pressButton("Patch menu");
  await pressButton(label);
}

export function typePatchName(name: string) {
  fireEvent.changeText(screen.getByLabelText("Patch name"), name);
}

export async function saveAsPreset(name: string) {
  await choosePatchMenuItem("Save as");
  typePatchName(name);
  await pressButton("Save patch");
}

/** Returns the names of the presets that My Patches lists, from the top. */
export function listPresetNames(): string[] {
  const menuButtons = screen.queryAllByRole("button", { name: /^Options for / });
  return menuButtons.map(({ props }) => props.accessibilityLabel.replace("Options for ", ""));
}
