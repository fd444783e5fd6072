import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { listSpokenWords, synthesizeLines } from "./festival";
import { readLexicon } from "./lexicon";
import { masterNarration } from "./mastering";
import {
  createTranscript,
  getAudioPath,
  isNarrationCurrent,
  readCueFile,
  writeCueFile,
  type Transcript,
} from "./narrationFiles";
import { formatPronunciationReport, formatVocabulary } from "./pronunciationReport";
import { readLessonFile } from "../content/readContent";
import { mapConcurrently, parseWorkerCount, runCommand } from "../content/runCommand";
import { selectContent, SELECTION_OPTIONS } from "../content/selection";

const OPTIONS = {
  ...SELECTION_OPTIONS,
  workers: { type: "string" },
  force: { type: "boolean" },
  recordings: { type: "string" },
  "unknown-words": { type: "boolean" },
  "all-words": { type: "boolean" },
} as const;

async function renderLesson(transcript: Transcript, temporaryDirectory: string, recordingDirectory?: string) {
  if (!recordingDirectory) await synthesizeLines(transcript, temporaryDirectory);
  const cues = await masterNarration(
    transcript,
    recordingDirectory ?? temporaryDirectory,
    temporaryDirectory,
  );
  writeCueFile(transcript, recordingDirectory ? "recorded" : "synthetic", cues);
  console.log(`Wrote ${getAudioPath(transcript.assetId)}`);
}

function assertNoRecordingIsReplaced(transcripts: Transcript[]): void {
  const recordedIds = transcripts
    .map(({ assetId }) => assetId)
    .filter((assetId) => readCueFile(assetId)?.voice === "recorded");
  if (recordedIds.length === 0) return;
  throw new Error(
    `The recorded narration of ${recordedIds.join(", ")} is stale. Pass --recordings DIRECTORY, or --force to synthesize it.`,
  );
}

async function generateNarration(temporaryDirectory: string): Promise<void> {
  const { values: options } = parseArgs({ options: OPTIONS });
  const workerCount = parseWorkerCount(options.workers);
  const lexicon = readLexicon();
  const transcripts = selectContent(options).lessonIds.map((lessonId) =>
    createTranscript(readLessonFile(lessonId), lexicon),
  );

  if (options["unknown-words"] || options["all-words"]) {
    const lessonWords = await mapConcurrently(transcripts, workerCount, (transcript) =>
      listSpokenWords(transcript, temporaryDirectory),
    );
    const words = lessonWords.flat();
    console.log(options["all-words"] ? formatVocabulary(words) : formatPronunciationReport(words, lexicon));
    return;
  }

  const isForced = options.force || options.recordings !== undefined;
  const staleTranscripts = transcripts.filter((transcript) => isForced || !isNarrationCurrent(transcript));
  if (!isForced) assertNoRecordingIsReplaced(staleTranscripts);
  await mapConcurrently(staleTranscripts, workerCount, (transcript) =>
    renderLesson(transcript, temporaryDirectory, options.recordings),
  );
  console.log(`Rendered ${staleTranscripts.length} of ${transcripts.length} lessons.`);
}

runCommand(() => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "earshape-narration-"));
  return generateNarration(temporaryDirectory).finally(() =>
    rmSync(temporaryDirectory, { recursive: true, force: true }),
  );
});
