import { act, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { INIT_PATCH } from "@/domain/synth/patch";
import { createPatchStore } from "@/src/stores/patchStore";

import { PatchPath } from "../PatchPath";

const selectFm = ({ fm }) => fm;
const buildFmPath = (fm) => `M0 0H${fm}`;

function renderPath(buildPath = buildFmPath) {
  jest.useFakeTimers();
  const store = createPatchStore(INIT_PATCH, () => {});
  render(<PatchPath store={store} selectInput={selectFm} buildPath={buildPath} />);
  return store;
}

function getPathData() {
  act(() => jest.advanceTimersByTime(100));
  return screen.UNSAFE_getByType(Path).props.jestAnimatedProps.value.d;
}

it("draws the store's patch from its first render", () => {
  renderPath();

  expect(screen.UNSAFE_getByType(Path).props.d).toBe("M0 0H0");
});

it("follows an edit", () => {
  const store = renderPath();

  store.getState().setControl("fm", 0.5);

  expect(getPathData()).toBe("M0 0H0.5");
});

it("builds no path for an edit that leaves its input unchanged", () => {
  const buildPath = jest.fn(buildFmPath);
  const store = renderPath(buildPath);
  buildPath.mockClear();

  store.getState().setControl("ring", 0.5);

  expect(buildPath).not.toHaveBeenCalled();
});

it("redraws when its path builder changes", () => {
  const store = renderPath();

  screen.rerender(<PatchPath store={store} selectInput={selectFm} buildPath={() => "M0 0V9"} />);

  expect(getPathData()).toBe("M0 0V9");
});
