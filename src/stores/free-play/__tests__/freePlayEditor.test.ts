import { createPatch } from "@/domain/synth/patch";

import { createFreePlayEditor, selectIsEdited } from "../freePlayEditor";

/** Returns an editor in which the FM knob has been set to each of `fmValues` in turn. */
function buildEditor(fmValues = []) {
  const savedDrafts = [];
  const output = { setPatch: jest.fn(), setControl: jest.fn(), switchPatch: jest.fn() };
  const editor = createFreePlayEditor(null, (draft) => savedDrafts.push(draft));
  const controls = editor.patchStore.getState();
  editor.connectOutput(output);
  for (const value of fmValues) controls.setControl("fm", value);
  return { editor, controls, output, savedDrafts, getFm: () => editor.patchStore.getState().patch.fm };
}

function dragFm(controls, values) {
  controls.beginDrag();
  for (const value of values) controls.setControl("fm", value);
  controls.endDrag();
}

it("undoes the last edit", () => {
  const { editor, getFm } = buildEditor([0.1, 0.2]);

  editor.undoEdit();

  expect(getFm()).toBe(0.1);
});

it("sends an undone patch to the output", () => {
  const { editor, output } = buildEditor([0.1, 0.2]);

  editor.undoEdit();

  expect(output.setPatch).toHaveBeenLastCalledWith(createPatch({ fm: 0.1 }));
});

it("undoes a whole drag in one step", () => {
  const { editor, controls, getFm } = buildEditor();
  dragFm(controls, [0.1, 0.2, 0.3]);

  editor.undoEdit();

  expect(getFm()).toBe(0);
});

it("records no edit for a drag that ends where it began", () => {
  const { editor, controls } = buildEditor();

  dragFm(controls, [0.1, 0]);

  expect(editor.store.getState().undoStack).toEqual([]);
});

it("redoes an undone edit", () => {
  const { editor, getFm } = buildEditor([0.1, 0.2]);
  editor.undoEdit();

  editor.redoEdit();

  expect(getFm()).toBe(0.2);
});

it("has nothing to redo after a new edit", () => {
  const { editor, controls } = buildEditor([0.1, 0.2]);
  editor.undoEdit();

  controls.setControl("fm", 0.9);

  expect(editor.store.getState().redoStack).toEqual([]);
});

it("keeps the last 100 edits", () => {
  const { editor } = buildEditor(Array.from({ length: 150 }, (_, index) => (index + 1) / 150));

  expect(editor.store.getState().undoStack).toHaveLength(100);
});

it("is not edited after its only edit is undone", () => {
  const { editor } = buildEditor([0.1]);

  editor.undoEdit();

  expect(selectIsEdited(editor.store.getState())).toBe(false);
});

it("stays edited when the patch changed while an older one was being saved", () => {
  const { editor } = buildEditor([0.1, 0.2]);

  editor.markSaved({ id: "preset-1", name: "Pad" }, createPatch({ fm: 0.1 }));

  expect(selectIsEdited(editor.store.getState())).toBe(true);
});

it("saves the draft once for a drag", () => {
  const { controls, savedDrafts } = buildEditor();

  dragFm(controls, [0.1, 0.2, 0.3]);

  expect(savedDrafts.map(({ params }) => params.fm)).toEqual([0.3]);
});

it("cannot undo into the previous sound", () => {
  const { editor, getFm } = buildEditor([0.1]);
  editor.loadSound({ name: "Bell", params: createPatch({ fm: 0.7 }) });

  editor.undoEdit();

  expect(getFm()).toBe(0.7);
});
