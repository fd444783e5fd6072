import { fireEvent, screen, within } from "@testing-library/react-native";

import { getControlValue } from "@/domain/synth/controls";
import { PARAMETER_IDS, PARAMETERS } from "@/domain/synth/parameters";
import { advanceTimers, pressByRole } from "@/test/renderApp";
import { renderFreePlay } from "@/test/renderFreePlay";
import { runAccessibilityAction } from "@/test/synthGestures";

/** Selects each tab of the tab list in turn. Without that list, `visitTab` runs once. */
async function visitTabs(listLabel, visitTab) {
  const tabList = screen.queryByLabelText(listLabel);
  if (!tabList) return visitTab();
  for (const tab of within(tabList).getAllByRole("tab")) {
    fireEvent.press(tab);
    await advanceTimers();
    await visitTab();
  }
}

async function changeControl(control, { kind, defaultValue, max }) {
  if (kind === "number")
    return runAccessibilityAction(control, defaultValue === max ? "decrement" : "increment");
  fireEvent.press(kind === "switch" ? control : within(control).getAllByRole("radio", { checked: false })[0]);
  await advanceTimers();
}

/** Returns the knobs, switches and selectors on screen, by their accessible names. */
function findControlsByName() {
  const controls = screen
    .getAllByLabelText(/./)
    .filter(({ props }) =>
      ["adjustable", "switch", "radiogroup"].includes(props.role ?? props.accessibilityRole),
    );
  return new Map(
    controls.map((control) => [control.props["aria-label"] ?? control.props.accessibilityLabel, control]),
  );
}

it("has a control for each entry of the parameter table, which changes that parameter alone in the engine", async () => {
  const { synthEngine } = await renderFreePlay();
  await pressByRole("switch", "Riff");
  const changedIdsByParameterId = {};

  async function changeVisibleControls() {
    const controls = findControlsByName();
    for (const parameterId of PARAMETER_IDS) {
      const control = controls.get(PARAMETERS[parameterId].name);
      if (!control || parameterId in changedIdsByParameterId) continue;

      const previousPatch = synthEngine.patch;
      await changeControl(control, PARAMETERS[parameterId]);
      changedIdsByParameterId[parameterId] = PARAMETER_IDS.filter(
        (id) => getControlValue(synthEngine.patch, id) !== getControlValue(previousPatch, id),
      );
    }
  }
  await visitTabs("Synth sections", () => visitTabs("Pages", changeVisibleControls));

  expect(changedIdsByParameterId).toEqual(Object.fromEntries(PARAMETER_IDS.map((id) => [id, [id]])));
});
