import { z } from "zod";

import { textSchema } from "./parseContent";

/** In a file, a note is `[startBeat, durationBeats, noteNumber, velocity]`. */
const noteSchema = z
  .tuple([z.number().min(0), z.number().positive(), z.int().min(0).max(127), z.number().min(0).max(1)])
  .transform(([startBeat, durationBeats, noteNumber, velocity]) => ({
    startBeat,
    durationBeats,
    noteNumber,
    velocity,
  }));

export const sequenceSchema = z.strictObject({
  /** The act whose backing track has this sequence's key and tempo. */
  actId: z.int().positive(),
  /** Tells a lesson writer which sounds the sequence suits. */
  description: textSchema,
  tempoBpm: z.number().positive(),
  lengthBeats: z.number().positive(),
  notes: z.array(noteSchema).min(1),
});
