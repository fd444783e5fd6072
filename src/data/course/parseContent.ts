import { z } from "zod";

import { isControlId } from "@/domain/synth/controls";
import type { ControlId, PatchOverrides } from "@/domain/synth/patchParams";
import { findPatchErrors } from "@/domain/synth/patchValidation";

export const textSchema = z.string().trim().min(1);

export const controlIdSchema = z.custom<ControlId>(
  (value) => typeof value === "string" && isControlId(value),
  {
    error: ({ input }) => `${JSON.stringify(input)} is not a control id`,
  },
);

export const patchOverridesSchema = z.custom<PatchOverrides>().superRefine((patch, context) => {
  for (const message of findPatchErrors(patch)) context.addIssue({ code: "custom", message });
});

/** Validates the JSON of a content file. The error has a line for each invalid field, and names the file. */
export function parseContent<Schema extends z.ZodType>(
  schema: Schema,
  json: unknown,
  filePath: string,
): z.infer<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path, message }) => `${filePath}: ${z.core.toDotPath(path) || "(root)"}: ${message}`,
  );
  throw new Error(lines.join("\n"));
}
