import { useStore } from "zustand";

import { App } from "@/src/App";

import type { DevControls } from "./devControls";
import { DevMenu } from "./menu/DevMenu";

export function DevApp({ controls }: { controls: DevControls }) {
  const isMounted = useStore(controls.appMount, (state) => state.isMounted);

  return (
    <>
      {isMounted && <App services={controls.services} />}
      <DevMenu controls={controls} />
    </>
  );
}
