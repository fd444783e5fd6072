import { createStore } from "zustand/vanilla";

import { openDeviceDatabase, writeDeviceDocuments } from "@/src/storage/deviceDatabase";

import type { DevServices } from "./createDevServices";
import type { Learner, SeededLearnerName } from "./seeded-learners/learners";
import { seedLearner } from "./seeded-learners/seedLearner";

export function createDevControls(services: DevServices) {
  const appMount = createStore(() => ({ isMounted: true }));

  /** The app reads storage at launch, so it is unmounted while `changeStorage` runs. */
  async function relaunchApp(changeStorage?: () => Promise<void>): Promise<void> {
    appMount.setState({ isMounted: false });
    await new Promise((resolve) => setTimeout(resolve));
    await changeStorage?.();
    appMount.setState({ isMounted: true });
  }

  function loadLearner(learner: SeededLearnerName | Partial<Learner>): Promise<void> {
    return relaunchApp(() => seedLearner(services, learner));
  }

  function resetToWelcome(): Promise<void> {
    return relaunchApp(async () => {
      await seedLearner(services, "newGuest");
      await writeDeviceDocuments(await openDeviceDatabase(services.database), { session: null });
    });
  }

  return { services, appMount, relaunchApp, loadLearner, resetToWelcome };
}

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  var earshapeDev: DevControls;
}
