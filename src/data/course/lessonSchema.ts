import { z } from "zod";

import { PLOT_KINDS } from "@/domain/course/steps";
import { getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import { findValueErrors } from "@/domain/synth/patchValidation";

import { controlIdSchema, patchOverridesSchema, textSchema } from "./parseContent";

export const MAX_TOLERANCE = 0.2;

const soundSchema = patchOverridesSchema.refine(
  (patch) => patch?.gainDb === undefined,
  "gainDb must be omitted, because it holds the generated loudness trim",
);
const controlsSchema = z.array(controlIdSchema).min(1);
const toleranceSchema = z.record(controlIdSchema, z.number().positive().max(MAX_TOLERANCE)).optional();
const choicesSchema = z
  .record(controlIdSchema, z.array(textSchema).min(2))
  .superRefine((choices, context) => {
    for (const [controlId, values] of Object.entries(choices)) {
      const definition = getControlDefinition(controlId as ControlId);
      const messages = values.flatMap((value) => findValueErrors(controlId, value, definition));
      for (const message of messages) context.addIssue({ code: "custom", message });
    }
  });

const UNUSED_TOLERANCE_ISSUE = { path: ["tolerance"], error: "tolerance must list only graded controls" };

function hasOnlyKeys(record: object | undefined, keys: string[]): boolean {
  return Object.keys(record ?? {}).every((key) => keys.includes(key));
}

const stepFields = {
  id: textSchema,
  title: textSchema,
  narration: textSchema.optional(),
  /** Defaults to the lesson's sequence. */
  sequence: textSchema.optional(),
  /** What all the sounds of this step share. It overrides the lesson's `basePatch`. */
  basePatch: soundSchema.optional(),
  plot: z.enum(PLOT_KINDS).optional(),
  isLoudnessSubject: z.boolean().optional(),
  controls: controlsSchema,
};

const narrationStepSchema = z
  .strictObject({
    ...stepFields,
    kind: z.literal("narration"),
    narration: textSchema,
    controls: z.array(controlIdSchema).default([]),
    patchA: soundSchema.optional(),
    examples: z
      .array(z.strictObject({ label: textSchema, patch: soundSchema }))
      .min(2)
      .max(6)
      .optional(),
  })
  .refine(({ patchA, examples }) => !(patchA && examples), {
    path: ["patchA"],
    error: "patchA must be omitted when there are examples. Use basePatch for what they share",
  });

const tryStepSchema = z.strictObject({
  ...stepFields,
  kind: z.literal("try"),
  narration: textSchema,
  patchA: soundSchema.optional(),
});

const abChoiceStepSchema = z.strictObject({
  ...stepFields,
  kind: z.literal("abChoice"),
  patchA: soundSchema,
  patchB: soundSchema,
  correct: z.enum(["A", "B"]),
  measure: textSchema,
  explanation: textSchema,
});

const identifyEffectStepSchema = z
  .strictObject({
    ...stepFields,
    kind: z.literal("identifyEffect"),
    patchA: soundSchema,
    /** The sound before the change, when the question is "What changed?". */
    patchB: soundSchema.optional(),
    options: z
      .array(z.strictObject({ id: textSchema, label: textSchema, patch: soundSchema.optional() }))
      .min(2)
      .max(6),
    correct: textSchema,
    explanation: textSchema,
  })
  .refine(({ options, correct }) => options.some((option) => option.id === correct), {
    path: ["correct"],
    error: "correct must be the id of an option",
  })
  .refine(
    ({ options, correct }) =>
      options.every((option) => (option.id === correct) === (option.patch === undefined)),
    {
      path: ["options"],
      error:
        "each wrong option must have a patch, and the correct option must have none because it plays patchA",
    },
  );

const patchMatchStepSchema = z
  .strictObject({
    ...stepFields,
    kind: z.literal("patchMatch"),
    /** The starting values of `controls`. Every other control holds the target's value. */
    patchA: soundSchema.optional(),
    targetPatch: soundSchema,
    tolerance: toleranceSchema,
    explanation: textSchema,
  })
  .refine(({ tolerance, controls }) => hasOnlyKeys(tolerance, controls), UNUSED_TOLERANCE_ISSUE);

const stepSchema = z.discriminatedUnion("kind", [
  narrationStepSchema,
  tryStepSchema,
  abChoiceStepSchema,
  identifyEffectStepSchema,
  patchMatchStepSchema,
]);

/** `basePatch` overrides the init patch, and each patch of a step overrides `basePatch`. */
export const lessonSchema = z
  .strictObject({
    id: textSchema,
    moduleId: z.int().positive(),
    title: textSchema,
    outcome: textSchema,
    narrationAsset: textSchema,
    backingTrackAsset: textSchema,
    sequence: textSchema,
    basePatch: soundSchema,
    choices: choicesSchema.optional(),
    steps: z.array(stepSchema).min(1),
  })
  .superRefine(({ id: lessonId, steps }, context) => {
    steps.forEach(({ id }, stepIndex) => {
      const isUnique = steps.findIndex((step) => step.id === id) === stepIndex;
      if (isUnique && id.startsWith(`${lessonId}.`)) return;
      context.addIssue({
        code: "custom",
        path: ["steps", stepIndex, "id"],
        message: `id must be unique and start with "${lessonId}.", got "${id}"`,
      });
    });
  });

/** `targetPatch` overrides the init patch. */
export const checkpointSchema = z
  .strictObject({
    actId: z.int().positive(),
    description: textSchema,
    backingTrackAsset: textSchema,
    sequence: textSchema,
    targetPatch: soundSchema,
    gradedControls: controlsSchema,
    tolerance: toleranceSchema,
    limits: z.record(controlIdSchema, z.array(z.union([z.number(), z.string(), z.boolean()]))).optional(),
    explanation: textSchema,
  })
  .refine(({ tolerance, gradedControls }) => hasOnlyKeys(tolerance, gradedControls), UNUSED_TOLERANCE_ISSUE)
  .refine(({ limits = {}, gradedControls }) => gradedControls.every((controlId) => !(controlId in limits)), {
    path: ["limits"],
    error: "limits must list only controls that are not in gradedControls",
  })
  // The init patch is not synced, and a free rate near the target's division would pass.
  .refine(
    ({ targetPatch, gradedControls }) => !targetPatch?.lfo?.sync || gradedControls.includes("lfo.sync"),
    {
      path: ["gradedControls"],
      error: "gradedControls must include lfo.sync when targetPatch.lfo.sync is true",
    },
  );

export type StepFile = z.infer<typeof stepSchema>;
export type LessonFile = z.infer<typeof lessonSchema>;
export type CheckpointFile = z.infer<typeof checkpointSchema>;
