import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { G, type GProps } from "react-native-svg";

import type { PatchParams } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

import { SharedPath } from "../ui/line-art/SharedPath";

type PatchPathProps = GProps & {
  store: PatchStore;
  /** Returns SVG path data. */
  buildPath: (patch: PatchParams) => string;
};

/** A path that follows the patch in `store`, so that a frame of a drag needs no React render. */
export function PatchPath({ store, buildPath, ...paintProps }: PatchPathProps) {
  const pathData = useSharedValue(() => buildPath(store.getState().patch));

  useEffect(() => {
    let currentPatch = store.getState().patch;
    // Reading a shared value would wait for the UI thread.
    let currentPath = buildPath(currentPatch);
    pathData.set(currentPath);

    return store.subscribe(({ patch }) => {
      if (patch === currentPatch) return;
      const path = buildPath(patch);
      if (path !== currentPath) pathData.set(path);
      currentPatch = patch;
      currentPath = path;
    });
  }, [store, buildPath, pathData]);

  return (
    <G {...paintProps}>
      <SharedPath pathData={pathData} />
    </G>
  );
}
