import { z } from "zod";

import courseJson from "@/content/course.json";
import type { ControlId } from "@/domain/synth/patchParams";

import { controlIdSchema, parseContent, textSchema } from "./parseContent";

const actSchema = z.strictObject({
  id: z.int(),
  order: z.int(),
  title: textSchema,
  checkpointName: textSchema,
});

const moduleSchema = z.strictObject({
  id: z.int(),
  actId: z.int(),
  title: textSchema,
  summary: textSchema,
  isFree: z.boolean(),
  /** The controls that this module teaches for the first time. */
  newControls: z.array(controlIdSchema),
  lessonIds: z.array(textSchema).min(1),
});

const courseSchema = z.strictObject({ acts: z.array(actSchema), modules: z.array(moduleSchema) });

export type Act = z.infer<typeof actSchema>;
export type CourseModule = z.infer<typeof moduleSchema>;

/** Acts and modules are in course order. */
export const COURSE = parseContent(courseSchema, courseJson, "content/course.json");

export function getAct(actId: number): Act {
  const act = COURSE.acts.find(({ id }) => id === actId);
  if (!act) throw new Error(`Unknown actId ${actId}`);
  return act;
}

export function getModule(moduleId: number): CourseModule {
  const courseModule = COURSE.modules.find(({ id }) => id === moduleId);
  if (!courseModule) throw new Error(`Unknown moduleId ${moduleId}`);
  return courseModule;
}

export function getActModules(actId: number): CourseModule[] {
  return COURSE.modules.filter((courseModule) => courseModule.actId === actId);
}

export function getControlsTaughtThroughAct(actId: number): ControlId[] {
  return COURSE.modules
    .filter((courseModule) => courseModule.actId <= actId)
    .flatMap(({ newControls }) => newControls);
}
