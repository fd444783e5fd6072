import { z } from "zod";

import { patchOverridesSchema, textSchema } from "@/src/data/course/parseContent";

const instrumentSchema = z.strictObject({
  /** The note of a pattern that names none. */
  note: textSchema.optional(),
  /** Every layer plays every note. Their `gainDb` values set the balance. */
  layers: z
    .array(z.strictObject({ delaySeconds: z.number().min(0).default(0), patch: patchOverridesSchema }))
    .min(1),
});

export const instrumentsSchema = z.record(textSchema, instrumentSchema);

const partSchema = z.strictObject({
  instrument: textSchema,
  role: z.enum(["drums", "bass", "harmony"]),
  /** The part's loudness while it plays, relative to the other parts. */
  loudnessLu: z.number().max(0),
  /** From -1 (left) to 1 (right). */
  pan: z.number().min(-1).max(1).default(0),
  /** One-bar patterns by name, in the notation of `parsePattern`. */
  patterns: z.record(textSchema, textSchema),
  /** A pattern name for each bar, separated by spaces. "." is a silent bar. */
  bars: textSchema.transform((text) => text.split(/\s+/)),
});

export const scoreSchema = z.strictObject({
  actId: z.int().positive(),
  description: textSchema,
  tempoBpm: z.number().positive(),
  /** Note names with no octave. The track and the act's sequences use no other pitch. */
  scale: z.array(textSchema),
  swingBeats: z.number().min(0).max(0.125).default(0),
  parts: z.array(partSchema).min(1),
});

export type InstrumentFile = z.infer<typeof instrumentSchema>;
export type PartFile = z.infer<typeof partSchema>;
export type ScoreFile = z.infer<typeof scoreSchema>;
