import { CONTROL_IDS, getControlDefinition, getControlValue } from "@/domain/synth/controls";
import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";
import { getRouteId, isRouteId } from "@/domain/synth/routes";
import { MAX_SEQUENCE_NOTES, type SequenceNote } from "@/domain/synth/sequence";

/** A choice becomes its index and a switch 0 or 1. An unknown choice becomes NaN, which the core ignores. */
export function encodeControlValue(controlId: ControlId, value: ControlValue): number {
  const definition = getControlDefinition(controlId);
  if (definition.kind !== "choice") return Number(value);

  const optionIndex = definition.options.findIndex((option) => option.value === value);
  return optionIndex === -1 ? NaN : optionIndex;
}

/** Returns one value for each of `CONTROL_IDS`. Two matrix slots on the same route add up. */
export function encodePatch(patch: PatchParams): number[] {
  const routeAmounts = new Map<ControlId, number>();
  for (const slot of patch.mod) {
    const routeId = getRouteId(slot);
    routeAmounts.set(routeId, (routeAmounts.get(routeId) ?? 0) + slot.amount);
  }
  return CONTROL_IDS.map((controlId) =>
    isRouteId(controlId)
      ? (routeAmounts.get(controlId) ?? 0)
      : encodeControlValue(controlId, getControlValue(patch, controlId)),
  );
}

export function encodeSequenceNotes(notes: readonly SequenceNote[]): number[] {
  if (notes.length > MAX_SEQUENCE_NOTES)
    throw new RangeError(`sequence.notes must have at most ${MAX_SEQUENCE_NOTES} notes, got ${notes.length}`);
  return notes.flatMap((note) => [note.startBeat, note.durationBeats, note.noteNumber, note.velocity]);
}
