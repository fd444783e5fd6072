/** In Unicode code points, as PostgreSQL counts characters. */
export const MAX_PRESET_NAME_LENGTH = 40;

export type PresetNameError = "empty" | "tooLong";

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
/** Whitespace, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_NAME = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f]*$/;
const NUMBERED_NAME = /^(.+) ([1-9]\d{0,5})$/;
const TRAILING_SPACES_AND_JOINERS = /[\s\u200d]+$/;

export function normalizePresetName(name: string): string {
  return name.replace(CONTROL_CHARACTERS, " ").trim().normalize("NFC");
}

export function countPresetNameCharacters(name: string): number {
  return Array.from(normalizePresetName(name)).length;
}

export function findPresetNameError(name: string): PresetNameError | null {
  if (INVISIBLE_NAME.test(normalizePresetName(name))) return "empty";
  return countPresetNameCharacters(name) > MAX_PRESET_NAME_LENGTH ? "tooLong" : null;
}

/** Two names collide when their keys are equal. Every stored name is normalized. */
export function getPresetNameKey(normalizedName: string): string {
  return normalizedName.toLowerCase();
}

function appendNumber(baseName: string, suffixNumber: number): string {
  const suffix = ` ${suffixNumber}`;
  const baseCharacters = Array.from(baseName).slice(0, MAX_PRESET_NAME_LENGTH - suffix.length);
  return baseCharacters.join("").replace(TRAILING_SPACES_AND_JOINERS, "") + suffix;
}

/**
 * Returns the normalized `name`, with its suffix counted up until it is free: "Pad", "Pad 2", "Pad 3".
 * `otherNames` are the stored names of the user's other presets that are not deleted.
 */
export function createUniquePresetName(name: string, otherNames: readonly string[]): string {
  const takenKeys = new Set(otherNames.map(getPresetNameKey));
  const isTaken = (candidate: string) => takenKeys.has(getPresetNameKey(candidate));

  const normalizedName = normalizePresetName(name);
  if (!isTaken(normalizedName)) return normalizedName;

  // The 2 of "Pad 2" is a suffix when "Pad" exists. The 106 of "Juno 106" is part of the name.
  const nameWithoutNumber = NUMBERED_NAME.exec(normalizedName)?.[1];
  const baseName = nameWithoutNumber && isTaken(nameWithoutNumber) ? nameWithoutNumber : normalizedName;

  let suffixNumber = 2;
  while (isTaken(appendNumber(baseName, suffixNumber))) suffixNumber++;
  return appendNumber(baseName, suffixNumber);
}
