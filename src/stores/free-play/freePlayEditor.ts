import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { INIT_PATCH } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { Unsubscribe } from "@/src/services/subscription";
import type { FreePlayDraft } from "@/src/storage/userDatabase";

import { createPatchStore } from "../patchStore";
import type { PlaybackActions } from "../playback/playbackTypes";

const MAX_UNDO_STEPS = 100;

/** A patch to open. It has a `presetId` when it is one of the user's presets, and a `sequenceId` when it has a riff. */
export type Sound = { name: string; params: PatchParams; presetId?: string; sequenceId?: string };

export const INIT_SOUND: Sound = { name: "Untitled", params: INIT_PATCH };

/** `draft.params` is the patch after the last finished edit, so it does not change during a drag. */
export type EditorState = { draft: FreePlayDraft; undoStack: PatchParams[]; redoStack: PatchParams[] };

type PatchOutput = Pick<PlaybackActions, "setPatch" | "setControl" | "switchPatch">;

function createDraft({ name, params, presetId, sequenceId }: Sound): FreePlayDraft {
  return { name, params, savedParams: params, presetId: presetId ?? null, sequenceId: sequenceId ?? null };
}

function arePatchesEqual(left: PatchParams, right: PatchParams): boolean {
  return replaceEqualDeep(left, right) === left;
}

export function selectIsEdited({ draft }: EditorState): boolean {
  return !arePatchesEqual(draft.params, draft.savedParams);
}

/** The sound that is open in Free Play, with its edit history. It passes every finished edit to `saveDraft`. */
export function createFreePlayEditor(
  storedDraft: FreePlayDraft | null,
  saveDraft: (draft: FreePlayDraft) => void,
) {
  const initialDraft = storedDraft ?? createDraft(INIT_SOUND);
  const store = createStore<EditorState>(() => ({ draft: initialDraft, undoStack: [], redoStack: [] }));
  let output: PatchOutput | null = null;

  // Its start patch is the init patch, so a double tap resets a knob to its default.
  const patchStore = createPatchStore(INIT_PATCH, (patch, controlId) => output?.setControl(patch, controlId));
  patchStore.getState().setPatch(initialDraft.params);

  function updateDraft(changes: Partial<FreePlayDraft>, history?: Omit<EditorState, "draft">) {
    const draft = { ...store.getState().draft, ...changes };
    store.setState({ draft, ...history });
    saveDraft(draft);
  }

  function replacePatch(patch: PatchParams) {
    output?.setPatch(patch);
    patchStore.getState().setPatch(patch);
  }

  patchStore.subscribe(({ patch, dragCount }) => {
    const { draft, undoStack } = store.getState();
    if (dragCount > 0 || arePatchesEqual(patch, draft.params)) return;
    updateDraft(
      { params: patch },
      { undoStack: [draft.params, ...undoStack].slice(0, MAX_UNDO_STEPS), redoStack: [] },
    );
  });

  return {
    store,
    patchStore,
    /** Applies several changes as one edit. */
    replacePatch,

    /** Sends the patch, and each change to it, to `patchOutput`. */
    connectOutput(patchOutput: PatchOutput): Unsubscribe {
      output = patchOutput;
      output.switchPatch(patchStore.getState().patch);
      return () => {
        output = null;
      };
    },

    loadSound(sound: Sound) {
      updateDraft(createDraft(sound), { undoStack: [], redoStack: [] });
      output?.switchPatch(sound.params);
      patchStore.getState().setPatch(sound.params);
    },

    markSaved(preset: { id: string; name: string }, savedParams: PatchParams) {
      updateDraft({ presetId: preset.id, name: preset.name, savedParams });
    },

    undoEdit() {
      const { draft, undoStack, redoStack } = store.getState();
      const [params, ...olderPatches] = undoStack;
      if (!params) return;
      updateDraft({ params }, { undoStack: olderPatches, redoStack: [draft.params, ...redoStack] });
      replacePatch(params);
    },

    redoEdit() {
      const { draft, undoStack, redoStack } = store.getState();
      const [params, ...newerPatches] = redoStack;
      if (!params) return;
      updateDraft({ params }, { undoStack: [draft.params, ...undoStack], redoStack: newerPatches });
      replacePatch(params);
    },
  };
}

export type FreePlayEditor = ReturnType<typeof createFreePlayEditor>;
