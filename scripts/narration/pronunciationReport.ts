import type { SpokenWord } from "./festival";
import type { Lexicon } from "./lexicon";

/** Their dictionary entries differ only in stress, or Festival always picks the right one. */
const SAFE_HOMOGRAPHS = new Set(["a", "'s", "before", "to"]);

function formatSection(heading: string, rows: string[]): string {
  return [heading, ...[...new Set(rows)].sort().map((row) => `  ${row}`)].join("\n");
}

/** Lists the words whose pronunciation Festival guessed, from their spelling or from their part of speech. */
export function formatPronunciationReport(words: SpokenWord[], { pronunciations }: Lexicon): string {
  const guessedWords = words
    .map((spokenWord, index) => ({ ...spokenWord, context: words.slice(Math.max(index - 2, 0), index + 3) }))
    .filter(({ word }) => !Object.hasOwn(pronunciations, word) && !SAFE_HOMOGRAPHS.has(word));

  const unknownRows = guessedWords
    .filter(({ dictionaryEntryCount }) => dictionaryEntryCount === 0)
    .map(({ word, phonemes }) => `${word}: ${phonemes}`);
  const homographRows = guessedWords
    .filter(({ dictionaryEntryCount }) => dictionaryEntryCount > 1)
    .map(
      ({ word, phonemes, context }) =>
        `${word}: ${phonemes}  (${context.map((item) => item.word).join(" ")})`,
    );
  return [
    formatSection("Missing from the dictionary:", unknownRows),
    formatSection("Several pronunciations in the dictionary:", homographRows),
  ].join("\n\n");
}

export function formatVocabulary(words: SpokenWord[]): string {
  return formatSection(
    "Vocabulary:",
    words.map(({ word, phonemes }) => `${word}: ${phonemes}`),
  );
}
