import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { G, type GProps } from "react-native-svg";

import type { PatchParams } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

import { SharedPath } from "../ui/line-art/SharedPath";

type PatchPathProps<Input> = GProps & {
  store: PatchStore;
  /** Returns what the path depends on. An edit that leaves it identical builds no path. */
  selectInput: (patch: PatchParams) => Input;
  /** Returns SVG path data. */
  buildPath: (input: Input) => string;
};

/** A path that follows the patch in `store`, so that a frame of a drag needs no React render. */
export function PatchPath<Input>({ store, selectInput, buildPath, ...paintProps }: PatchPathProps<Input>) {
  const pathData = useSharedValue(() => buildPath(selectInput(store.getState().patch)));

  useEffect(() => {
    let currentInput = selectInput(store.getState().patch);
    // Reading a shared value would wait for the UI thread.
    let currentPath = buildPath(currentInput);
    pathData.set(currentPath);

    return store.subscribe(({ patch }) => {
      const input = selectInput(patch);
      if (input === currentInput) return;
      const path = buildPath(input);
      if (path !== currentPath) pathData.set(path);
      currentInput = input;
      currentPath = path;
    });
  }, [store, selectInput, buildPath, pathData]);

  return (
    <G {...paintProps}>
      <SharedPath pathData={pathData} />
    </G>
  );
}
