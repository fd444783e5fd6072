import { parseArgs } from "node:util";

import { createBackingReport, getBackingPath, getReportPath } from "./backingFiles";
import { readMp3, writeMp3 } from "./mp3";
import { renderBacking } from "./renderBacking";
import { listScoreIds, readScore, type Score } from "./score";
import type { StereoAudio } from "../audio/stereoAudio";
import { writeBackingProfile } from "../audit/backingProfile";
import { writeJsonFile } from "../content/generatedFiles";
import { runCommand } from "../content/runCommand";

function writeBacking(backingId: string, score: Score, mix: StereoAudio): void {
  const filePath = getBackingPath(backingId);
  writeMp3(filePath, mix);

  // Encoding changes the level slightly, so the measurements come from the file that the app plays.
  const decodedAudio = readMp3(filePath);
  const report = createBackingReport(backingId, score, decodedAudio);
  writeJsonFile(getReportPath(backingId), report);
  writeBackingProfile(backingId, decodedAudio);
  console.log(
    `Wrote ${filePath}: ${report.loudnessLufs} LUFS, ${report.speakerLoudnessLufs} on a speaker, peak ${report.peakDb} dBFS`,
  );
}

runCommand(async () => {
  const { positionals: requestedIds } = parseArgs({ allowPositionals: true });
  const scores = (requestedIds.length > 0 ? requestedIds : listScoreIds()).map(readScore);
  for (const score of scores) {
    const { full, noBass } = renderBacking(score);
    writeBacking(score.id, score, full);
    writeBacking(`${score.id}-no-bass`, score, noBass);
  }
});
