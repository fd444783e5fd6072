/** Hebrew, Arabic and the other right-to-left scripts, with their presentation forms. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Quotes a preset's name for a sentence. A right-to-left name is isolated, so that it does not reorder the sentence. */
export function quoteName(name: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(name) ? `“\u2068${name}\u2069”` : `“${name}”`;
}
