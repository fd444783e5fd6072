import { z } from "zod";

import { readContentFile } from "../content/readContent";

const VOWEL = "(aa|ae|ah|ao|aw|ax|ay|eh|er|ey|ih|iy|ow|oy|uh|uw)[01]";
const CONSONANT = "(b|ch|d|dh|f|g|hh|jh|k|l|m|n|ng|p|r|s|sh|t|th|v|w|y|z|zh)";
const SYLLABLE_PATTERN = new RegExp(`^(${CONSONANT} )*${VOWEL}( ${CONSONANT})*$`);
const SYLLABLE_SEPARATOR = " . ";

const phonemesSchema = z
  .string()
  .refine(
    (phonemes) => phonemes.split(SYLLABLE_SEPARATOR).every((syllable) => SYLLABLE_PATTERN.test(syllable)),
    'must be ARPAbet syllables, each with one vowel marked 1 (stressed) or 0, as in "f ey1 . z er0"',
  );

export const lexiconSchema = z.strictObject({
  /** Phonemes by lowercase word. An entry replaces every pronunciation that the dictionary has for the word. */
  pronunciations: z.record(z.string().regex(/^[a-z']+$/), phonemesSchema),
  /** The spoken form of a written word or phrase. Captions keep the written form. */
  respellings: z.record(z.string().regex(/^\w[\w ',]*$/), z.string()),
});

export type Lexicon = z.infer<typeof lexiconSchema>;

export function readLexicon(): Lexicon {
  return readContentFile(lexiconSchema, "content/lexicon.json");
}

export function applyRespellings(text: string, { respellings }: Lexicon): string {
  return Object.entries(respellings).reduce(
    (spokenText, [writtenForm, spokenForm]) =>
      spokenText.replace(new RegExp(`\\b${writtenForm}\\b`, "gi"), (match) =>
        // Festival ends a sentence only before a capital letter.
        /^[A-Z]/.test(match) ? spokenForm.replace(/^./, (letter) => letter.toUpperCase()) : spokenForm,
      ),
    text,
  );
}

/** Returns the entries that `text` uses, so that a new entry makes only the lessons with that word stale. */
export function selectPronunciations(text: string, { pronunciations }: Lexicon): Lexicon["pronunciations"] {
  const entries = Object.entries(pronunciations).filter(([word]) =>
    new RegExp(`\\b${word}\\b`, "i").test(text),
  );
  return Object.fromEntries(entries.sort());
}

function renderSyllable(syllable: string): string {
  return `((${syllable.replace(/\d/, "")}) ${syllable.includes("1") ? 1 : 0})`;
}

/** Returns Scheme code that adds the entries to Festival's current lexicon. */
export function renderLexiconEntries(pronunciations: Lexicon["pronunciations"]): string {
  return Object.entries(pronunciations)
    .map(([word, phonemes]) => {
      const syllables = phonemes.split(SYLLABLE_SEPARATOR).map(renderSyllable);
      return `(lex.add.entry '("${word}" nil (${syllables.join(" ")})))`;
    })
    .join("\n");
}
