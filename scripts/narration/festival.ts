import { writeFileSync } from "node:fs";
import path from "node:path";

import { renderLexiconEntries } from "./lexicon";
import type { Transcript } from "./narrationFiles";
import { runProgram } from "./runProgram";

export type SpokenWord = { word: string; dictionaryEntryCount: number; phonemes: string };

function writeVoiceSetup({ assetId, pronunciations }: Transcript, outputDirectory: string): string {
  const setupPath = path.join(outputDirectory, `${assetId}.scm`);
  writeFileSync(setupPath, `(voice_cmu_us_slt_arctic_hts)\n${renderLexiconEntries(pronunciations)}\n`);
  return setupPath;
}

/** Writes `STEP_ID.wav` into `outputDirectory` for each line. */
export async function synthesizeLines(transcript: Transcript, outputDirectory: string): Promise<void> {
  const setupPath = writeVoiceSetup(transcript, outputDirectory);
  for (const { stepId, text } of transcript.lines) {
    const basePath = path.join(outputDirectory, stepId);
    writeFileSync(`${basePath}.txt`, text);
    await runProgram("text2wave", ["-eval", setupPath, "-o", `${basePath}.wav`, `${basePath}.txt`]);
  }
}

/** Returns the words in the order in which the voice would say them, without synthesizing any audio. */
export async function listSpokenWords(
  transcript: Transcript,
  temporaryDirectory: string,
): Promise<SpokenWord[]> {
  const textPath = path.join(temporaryDirectory, `${transcript.assetId}.txt`);
  writeFileSync(textPath, transcript.lines.map(({ text }) => text).join("\n\n"));
  const { stdout } = await runProgram("festival", [
    "--batch",
    writeVoiceSetup(transcript, temporaryDirectory),
    "scripts/narration/printWords.scm",
    `(tts_file ${JSON.stringify(textPath)} nil)`,
  ]);
  return stdout
    .split("\n")
    .map((row) => row.split("\t"))
    .map(([word = "", entryCount, phonemes = ""]) => ({
      word: word.toLowerCase(),
      dictionaryEntryCount: Number(entryCount),
      phonemes: phonemes.trim(),
    }))
    .filter(({ phonemes }) => phonemes !== "");
}
