import { isQuestion } from "@/domain/course/steps";
import type { LessonFile, StepFile } from "@/src/data/course/lessonSchema";

import { listBrokenRules, type Problem } from "./problem";

// Character limits fit a 320-point screen. The lesson's word limit keeps the narration of the course within its size
// budget, and a question's is short because its sound waits for the narration.
const MAX_CHARACTERS = { title: 32, label: 18, outcome: 110, explanation: 180 };
const MAX_WORDS = { question: 20, step: 45, lesson: 210 };
const MAX_SENTENCE_COUNT = 3;

/** The module that introduces each technical term. */
const TERM_MODULE_IDS = {
  wavetable: 2,
  filter: 3,
  cutoff: 3,
  "low-pass": 3,
  attack: 4,
  envelope: 4,
  decay: 5,
  sustain: 5,
  resonance: 6,
  "high-pass": 6,
  "band-pass": 6,
  octave: 7,
  semitone: 7,
  detune: 8,
  LFO: 11,
  tremolo: 11,
  vibrato: 12,
  feedback: 15,
  reverb: 16,
  distortion: 17,
  chorus: 18,
  phaser: 19,
  velocity: 20,
  legato: 21,
  portamento: 22,
  matrix: 23,
  FM: 26,
  "ring mod": 27,
  "hard sync": 28,
};

/** Matches B, and A unless it is the article that starts a sentence. A word that ends like a verb shows it is not. */
const SOUND_LETTER_PATTERN = /\bB\b|[^.!?] A\b|\bA(?:'s|[,.:]| (?:and|or|(?!\w*(?:ss|us)\b)[a-z]+s)\b)/;

function countWords(text = ""): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function limitLength(field: keyof typeof MAX_CHARACTERS, text: string): [boolean, string] {
  const { length } = text.replace(/\{\w+\}/g, "A");
  return [
    length <= MAX_CHARACTERS[field],
    `${field} must have at most ${MAX_CHARACTERS[field]} characters, got ${length}`,
  ];
}

function listLabels(step: StepFile): string[] {
  if (step.kind === "identifyEffect") return step.options.map(({ label }) => label);
  return step.kind === "narration" ? (step.examples ?? []).map(({ label }) => label) : [];
}

function getExplanation(step: StepFile): string {
  return "explanation" in step ? step.explanation : "";
}

function findEarlyTerms(text: string, moduleId: number): string[] {
  return Object.entries(TERM_MODULE_IDS)
    .filter(([term, termModuleId]) => termModuleId > moduleId && new RegExp(`\\b${term}`, "i").test(text))
    .map(([term, termModuleId]) => `"${term}" (module ${termModuleId})`);
}

function findStepTextProblems(step: StepFile, moduleId: number): Problem[] {
  const { narration = "", title } = step;
  const explanation = getExplanation(step);
  const shownExplanation =
    step.kind === "abChoice" ? explanation.replace(/\{(correct|other)\}/g, "It") : explanation;
  const texts = [title, narration, shownExplanation, ...listLabels(step)];
  const sentenceCount = narration.match(/[.!?](\s|$)/g)?.length ?? 0;
  const maxWordCount = isQuestion(step) ? MAX_WORDS.question : MAX_WORDS.step;
  const earlyTerms = findEarlyTerms(texts.join(" "), moduleId);

  return listBrokenRules(step.id, [
    limitLength("title", title),
    limitLength("explanation", explanation),
    ...listLabels(step).map((label) => limitLength("label", label)),
    [
      sentenceCount <= MAX_SENTENCE_COUNT,
      `narration must have at most ${MAX_SENTENCE_COUNT} sentences, got ${sentenceCount}`,
    ],
    [
      countWords(narration) <= maxWordCount,
      `narration must have at most ${maxWordCount} words, got ${countWords(narration)}`,
    ],
    [!texts.some((text) => SOUND_LETTER_PATTERN.test(text)), "text must not name A or B, which are shuffled"],
    [
      step.kind !== "abChoice" || explanation.includes("{correct}"),
      "explanation must name the {correct} sound",
    ],
    [
      !texts.some((text) => /[{}]/.test(text)),
      "only an abChoice explanation has placeholders: {correct} and {other}",
    ],
    [earlyTerms.length === 0, `terms are used before they are taught: ${earlyTerms.join(", ")}`],
  ]);
}

export function findTextProblems({ id, moduleId, title, outcome, steps }: LessonFile): Problem[] {
  const wordCount = steps.reduce((count, { narration }) => count + countWords(narration), 0);
  return [
    ...listBrokenRules(id, [
      limitLength("title", title),
      limitLength("outcome", outcome),
      [
        wordCount <= MAX_WORDS.lesson,
        `a lesson's narration must have at most ${MAX_WORDS.lesson} words, got ${wordCount}`,
      ],
    ]),
    ...steps.flatMap((step) => findStepTextProblems(step, moduleId)),
  ];
}

/** Ignores case, punctuation and spacing. */
function listComparableTexts(step: StepFile): string[] {
  return [step.narration ?? "", getExplanation(step)]
    .map((text) => text.toLowerCase().replace(/\W/g, ""))
    .filter(Boolean);
}

export function findRepeatedText(lesson: LessonFile, courseLessons: LessonFile[]): Problem[] {
  const courseSteps = courseLessons
    .flatMap(({ steps }) => steps)
    .map((step) => ({ id: step.id, texts: listComparableTexts(step) }));
  return lesson.steps.flatMap((step) => {
    const texts = listComparableTexts(step);
    return courseSteps
      .filter((other) => other.id !== step.id && other.texts.some((text) => texts.includes(text)))
      .map((other) => ({ stepId: step.id, message: `the narration or explanation repeats ${other.id}` }));
  });
}
