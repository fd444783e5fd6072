import { applyRespellings, lexiconSchema, renderLexiconEntries, selectPronunciations } from "../lexicon";
import { formatPronunciationReport } from "../pronunciationReport";

const LEXICON = {
  pronunciations: { phaser: "f ey1 . z er0", bass: "b ey1 s" },
  respellings: { ms: "milliseconds", "close the": "cloze the" },
};

it("respells whole words only", () => {
  expect(applyRespellings("The drums last 50 ms.", LEXICON)).toBe("The drums last 50 milliseconds.");
});

it("keeps the capital of a respelled phrase", () => {
  expect(applyRespellings("Close the filter.", LEXICON)).toBe("Cloze the filter.");
});

it("selects only the pronunciations that a text uses", () => {
  expect(selectPronunciations("Bass, not phasers.", LEXICON)).toEqual({ bass: "b ey1 s" });
});

it("renders an entry in Festival's syllable format", () => {
  expect(renderLexiconEntries({ phaser: "f ey1 . z er0" })).toBe(
    `(lex.add.entry '("phaser" nil (((f ey) 1) ((z er) 0))))`,
  );
});

it.each(["f ey . z er", "f ey1 z er0", "ph ey1"])("rejects the phonemes %j", (phonemes) => {
  expect(lexiconSchema.safeParse({ pronunciations: { phaser: phonemes }, respellings: {} }).success).toBe(
    false,
  );
});

it("reports unknown words, and homographs in context, unless the lexicon has them", () => {
  const words = [
    { word: "live", dictionaryEntryCount: 2, phonemes: "l ih1 v" },
    { word: "synth", dictionaryEntryCount: 0, phonemes: "s ih1 n th" },
    { word: "phaser", dictionaryEntryCount: 0, phonemes: "f ey1 . z er0" },
    { word: "tone", dictionaryEntryCount: 1, phonemes: "t ow1 n" },
  ];

  expect(formatPronunciationReport(words, LEXICON).split("\n")).toEqual([
    "Missing from the dictionary:",
    "  synth: s ih1 n th",
    "",
    "Several pronunciations in the dictionary:",
    "  live: l ih1 v  (live synth phaser)",
  ]);
});
