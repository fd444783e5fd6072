import { useMemo } from "react";
import { useStore } from "zustand";

import type { StoredPreset } from "@/src/storage/presetRepository";
import type { Stores } from "@/src/stores/createStores";
import { createFreePlayEditor, type FreePlayEditor } from "@/src/stores/free-play/freePlayEditor";
import type { SessionUser } from "@/src/stores/stateStores";

import { useStores } from "./useStores";

/** Each sign-in creates a new `SessionUser`, so an editor never outlives its user. */
const editorsByOwner = new WeakMap<SessionUser | Stores, FreePlayEditor>();

function getEditor(stores: Stores, user: SessionUser | null): FreePlayEditor {
  const owner = user ?? stores;
  const editor =
    editorsByOwner.get(owner) ??
    createFreePlayEditor(stores.presets.getState().freePlayDraft, stores.presetActions.saveFreePlayDraft);
  editorsByOwner.set(owner, editor);
  return editor;
}

/** Returns the current user's editor, which every screen shares. */
export function useFreePlayEditor(): FreePlayEditor {
  const stores = useStores();
  const user = useStore(stores.session, (session) => session.user);
  return getEditor(stores, user);
}

/** Returns the preset that is open in Free Play, unless the sound was never saved or its preset was deleted. */
export function useOpenPreset(): StoredPreset | undefined {
  const presetId = useStore(useFreePlayEditor().store, ({ draft }) => draft.presetId);
  const presets = useStore(useStores().presets, (state) => (presetId === null ? undefined : state.presets));
  return useMemo(() => presets?.find(({ id }) => id === presetId), [presets, presetId]);
}
