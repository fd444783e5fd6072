import { readFileSync, statSync } from "node:fs";

import { isQuestion } from "@/domain/course/steps";
import { findWritingProblems } from "@/scripts/audit/writing/findWritingProblems";
import { readLexicon } from "@/scripts/narration/lexicon";
import { createTranscript, isNarrationCurrent } from "@/scripts/narration/narrationFiles";
import { areTrimsCurrent, readTrimFile } from "@/scripts/trims/trimFiles";
import { COURSE } from "@/src/data/course/course";

import { renderIndexFiles } from "../contentIndex";
import { listContentUnits } from "../contentUnits";
import { listFileIds, readLessonFile, readSequence } from "../readContent";
import { COURSE_LESSON_IDS, selectContent } from "../selection";

const UNITS = listContentUnits(selectContent({}));

describe.each(UNITS)("$id", (unit) => {
  it("keeps the writing rules", () => {
    expect(findWritingProblems(unit)).toEqual([]);
  });

  it("has current trims from npm run generate:trims", () => {
    const trimFile = readTrimFile(unit.id);

    const staleSteps = unit.resolve(trimFile).steps.filter((step) => !areTrimsCurrent(step, trimFile));

    expect(staleSteps.map(({ id }) => id)).toEqual([]);
  });

  it("has its backing track", () => {
    expect(listFileIds("assets/backing", ".mp3")).toContain(unit.resolve({}).backingTrackAsset);
  });
});

it.each(COURSE_LESSON_IDS)("%s has current audio from npm run generate:narration", (lessonId) => {
  expect(isNarrationCurrent(createTranscript(readLessonFile(lessonId), readLexicon()))).toBe(true);
});

describe("the course", () => {
  it("has at least four lessons in each of 29 modules", () => {
    expect(COURSE.modules.filter(({ lessonIds }) => lessonIds.length >= 4)).toHaveLength(29);
  });

  it("has at least 464 questions", () => {
    const questions = COURSE_LESSON_IDS.flatMap((lessonId) => readLessonFile(lessonId).steps).filter(
      isQuestion,
    );

    expect(questions.length).toBeGreaterThanOrEqual(464);
  });

  it("introduces each control once", () => {
    const controlIds = COURSE.modules.flatMap(({ newControls }) => newControls);

    expect(controlIds.filter((controlId, index) => controlIds.indexOf(controlId) !== index)).toEqual([]);
  });

  it("names each sequence after its act", () => {
    const sequenceIds = listFileIds("content/sequences", ".json");

    expect(sequenceIds.filter((id) => !id.startsWith(`act${readSequence(id).actId}-`))).toEqual([]);
  });

  it.each([
    ["content/lessons", ".json"],
    ["content/checkpoints", ".json"],
    ["content/generated/trims", ".json"],
    ["content/generated/cues", ".json"],
    ["assets/narration", ".mp3"],
  ])("bundles no unused file from %s", (directory, extension) => {
    const unitIds = UNITS.map(({ id }) => id);

    expect(listFileIds(directory, extension).filter((id) => !unitIds.includes(id))).toEqual([]);
  });

  it("bundles at most 65 MB of audio", () => {
    const fileSizes = ["assets/narration", "assets/backing"].flatMap((directory) =>
      listFileIds(directory, ".mp3").map((id) => statSync(`${directory}/${id}.mp3`).size),
    );

    expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(65_000_000);
  });

  it("has a current index from npm run generate:index", () => {
    const staleFiles = Object.entries(renderIndexFiles()).filter(
      ([filePath, text]) => readFileSync(filePath, "utf8") !== text,
    );

    expect(staleFiles.map(([filePath]) => filePath)).toEqual([]);
  });
});
