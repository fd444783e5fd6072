import { clamp } from "@/domain/math";

export const OCTAVE_SEMITONES = 12;
/** As a fraction of the keyboard's height. */
export const BLACK_KEY_HEIGHT = 0.6;

/** As a fraction of a white key's width. */
const BLACK_KEY_WIDTH = 0.7;
const MIN_WHITE_KEY_WIDTH_POINTS = 44;
const MIN_WHITE_KEY_COUNT = 8;
const MAX_WHITE_KEY_COUNT = 15;
const MIN_VELOCITY = 0.25;

// prettier-ignore
const PITCH_NAMES = ["C", "C sharp", "D", "D sharp", "E", "F", "F sharp", "G", "G sharp", "A", "A sharp", "B"];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

/** `left` and `width` are fractions of the keyboard's width. */
export type KeyFrame = { noteNumber: number; isBlack: boolean; left: number; width: number };

export type KeyPress = { noteNumber: number; velocity: number };

export function getOctaveNumber(noteNumber: number): number {
  return Math.floor(noteNumber / OCTAVE_SEMITONES) - 1;
}

/** Returns the name that a screen reader says: "C sharp 4". */
export function getSpokenNoteName(noteNumber: number): string {
  return `${PITCH_NAMES[noteNumber % OCTAVE_SEMITONES]} ${getOctaveNumber(noteNumber)}`;
}

/** Returns one to two octaves, as `widthPoints` allows, in order of pitch. `lowestNote` must be a white key. */
export function layOutKeys(lowestNote: number, widthPoints: number): KeyFrame[] {
  const fittingKeyCount = Math.floor(widthPoints / MIN_WHITE_KEY_WIDTH_POINTS);
  const whiteKeyCount = clamp(fittingKeyCount, MIN_WHITE_KEY_COUNT, MAX_WHITE_KEY_COUNT);
  const keys: KeyFrame[] = [];

  let whiteKeyIndex = 0;
  for (let noteNumber = lowestNote; whiteKeyIndex < whiteKeyCount; noteNumber++) {
    const isBlack = BLACK_PITCH_CLASSES.includes(noteNumber % OCTAVE_SEMITONES);
    const width = (isBlack ? BLACK_KEY_WIDTH : 1) / whiteKeyCount;
    const left = whiteKeyIndex / whiteKeyCount - (isBlack ? width / 2 : 0);
    keys.push({ noteNumber, isBlack, left, width });
    if (!isBlack) whiteKeyIndex++;
  }
  return keys;
}

/**
 * `x` and `y` are fractions of the keyboard's size, and a point outside it plays the nearest key. Velocity rises
 * toward a key's front edge.
 */
export function findKeyPress(keys: readonly KeyFrame[], x: number, y: number): KeyPress | undefined {
  const blackKey = keys.find(
    ({ isBlack, left, width }) => isBlack && y < BLACK_KEY_HEIGHT && x >= left && x < left + width,
  );
  const key = blackKey ?? keys.findLast(({ isBlack, left }) => !isBlack && left <= Math.max(0, x));
  if (!key) return undefined;

  const depth = clamp(key.isBlack ? y / BLACK_KEY_HEIGHT : y, 0, 1);
  return { noteNumber: key.noteNumber, velocity: MIN_VELOCITY + (1 - MIN_VELOCITY) * depth };
}
