import { readLessonFile } from "@/scripts/content/readContent";
import { buildLessonFile } from "@/test/builders/lessonFiles";

import { readLexicon } from "../lexicon";
import { joinClips } from "../mastering";
import { createTranscript, hashTranscript, isNarrationCurrent } from "../narrationFiles";

function hashNarration(narration, pronunciations, voice = "synthetic") {
  return hashTranscript(
    createTranscript(buildLessonFile([{ narration }]), { pronunciations, respellings: {} }),
    voice,
  );
}

describe("a transcript's hash", () => {
  it("changes with the pronunciation of a word that the lesson uses", () => {
    expect(hashNarration("A bass.", { bass: "b ey1 s" })).not.toBe(hashNarration("A bass.", {}));
  });

  it("ignores the pronunciation of other words", () => {
    expect(hashNarration("A saw.", { bass: "b ey1 s" })).toBe(hashNarration("A saw.", {}));
  });

  it("ignores pronunciations when the voice is recorded", () => {
    expect(hashNarration("A bass.", { bass: "b ey1 s" }, "recorded")).toBe(
      hashNarration("A bass.", {}, "recorded"),
    );
  });
});

describe("isNarrationCurrent", () => {
  it("is false once a word of the text changes", () => {
    const lesson = readLessonFile("m01-l1");
    lesson.steps[0].narration += " Listen.";

    expect(isNarrationCurrent(createTranscript(lesson, readLexicon()))).toBe(false);
  });

  it("is false for a lesson that has no audio", () => {
    const lesson = buildLessonFile([{}], { narrationAsset: "unrendered" });

    expect(isNarrationCurrent(createTranscript(lesson, readLexicon()))).toBe(false);
  });
});

it("leaves a second of silence between cues", () => {
  const buildClip = (stepId, seconds) => ({ stepId, pcm: Buffer.alloc(seconds * 24000 * 4) });

  expect(joinClips([buildClip("first", 2), buildClip("second", 0.5)]).cues).toEqual({
    first: { startSeconds: 0, endSeconds: 2 },
    second: { startSeconds: 3, endSeconds: 3.5 },
  });
});
