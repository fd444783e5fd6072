import type { ControlDefinition } from "./controlDefinition";
import { isJsonObject, type JsonObject } from "./objectPaths";
import { isParameterId, PARAMETER_IDS, PARAMETERS } from "./parameters";
import { MATRIX_DESTINATIONS, MATRIX_SOURCES, MAX_MATRIX_SLOTS } from "./patchParams";

type ValidationOptions = {
  /** Synced patches can come from a newer release, so their unknown fields are valid. In content they are typos. */
  allowUnknownFields?: boolean;
};

function describeValue(value: unknown): string {
  return typeof value === "number" ? String(value) : JSON.stringify(value);
}

function findRangeErrors(path: string, value: unknown, min: number, max: number): string[] {
  const isValid = typeof value === "number" && value >= min && value <= max;
  return isValid ? [] : [`${path} must be in [${min}, ${max}], got ${describeValue(value)}`];
}

function findChoiceErrors(path: string, value: unknown, choices: readonly unknown[]): string[] {
  return choices.includes(value)
    ? []
    : [`${path} must be one of ${choices.join(", ")}, got ${describeValue(value)}`];
}

export function findValueErrors(path: string, value: unknown, definition: ControlDefinition): string[] {
  switch (definition.kind) {
    case "switch":
      return findChoiceErrors(path, value, [true, false]);
    case "choice":
      return findChoiceErrors(
        path,
        value,
        definition.options.map((option) => option.value),
      );
    case "number":
      if (definition.isInteger && !Number.isInteger(value))
        return [`${path} must be an integer, got ${describeValue(value)}`];
      return findRangeErrors(path, value, definition.min, definition.max);
  }
}

function findMatrixErrors(slots: unknown): string[] {
  if (!Array.isArray(slots)) return [`mod must be an array, got ${describeValue(slots)}`];
  if (slots.length > MAX_MATRIX_SLOTS)
    return [`mod must have at most ${MAX_MATRIX_SLOTS} slots, got ${slots.length}`];

  return slots.flatMap((slot: unknown, slotIndex) => {
    const path = `mod[${slotIndex}]`;
    if (!isJsonObject(slot)) return [`${path} must be an object, got ${describeValue(slot)}`];
    return [
      ...findChoiceErrors(`${path}.source`, slot.source, MATRIX_SOURCES),
      ...findChoiceErrors(`${path}.dest`, slot.dest, MATRIX_DESTINATIONS),
      ...findRangeErrors(`${path}.amount`, slot.amount, -1, 1),
    ];
  });
}

function findFieldErrors(path: string, value: unknown, options: ValidationOptions): string[] {
  if (path === "mod") return findMatrixErrors(value);
  if (isParameterId(path)) return findValueErrors(path, value, PARAMETERS[path]);

  const isGroup = PARAMETER_IDS.some((parameterId) => parameterId.startsWith(`${path}.`));
  if (!isGroup) return options.allowUnknownFields ? [] : [`${path} is not a patch field`];
  if (!isJsonObject(value)) return [`${path} must be an object, got ${describeValue(value)}`];
  return findGroupErrors(`${path}.`, value, options);
}

function findGroupErrors(pathPrefix: string, group: JsonObject, options: ValidationOptions): string[] {
  return Object.entries(group).flatMap(([key, value]) =>
    // A dotted key would pass for a field's path here, and then be ignored when the patch is merged.
    key.includes(".")
      ? [`the key "${pathPrefix}${key}" must be written as nested objects`]
      : findFieldErrors(pathPrefix + key, value, options),
  );
}

/** Checks a complete or sparse patch against the parameter table. Each message names the field and its value. */
export function findPatchErrors(patch: unknown, options: ValidationOptions = {}): string[] {
  if (!isJsonObject(patch)) return [`patch must be an object, got ${describeValue(patch)}`];
  return findGroupErrors("", patch, options);
}
