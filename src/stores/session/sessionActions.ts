import { shallow } from "zustand/vanilla/shallow";

import { PROFILE_KEY, type Profile } from "@/domain/sync/records";

import { runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { loadSession } from "./loadSession";
import { createSignInActions } from "./signInActions";
import { createSignOutActions } from "./signOutActions";

export function createSessionActions(context: ActionContext) {
  return {
    ...createSignInActions(context),
    ...createSignOutActions(context),

    retryLaunch: () => loadSession(context),

    /** Setting `experienceLevel` completes onboarding. Resolves to null when the write fails. */
    updateProfile: (changes: Partial<Profile>) =>
      runWrite(context, "setting", async (): Promise<Profile> => {
        const { profile } = context.stores.progress.getState();
        const value = { ...profile, ...changes };
        if (!shallow(value, profile)) {
          await commitChange(context, { records: [{ type: "profile", key: PROFILE_KEY, value }] });
        }
        return value;
      }),
  };
}
