import type { Step } from "@/domain/course/steps";
import {
  getCheckpointId,
  resolveCheckpoint,
  resolveLesson,
  type StepTrims,
} from "@/src/data/course/resolveContent";
import { listCycleDays } from "@/src/data/daily/dailyCycle";
import { familySchema } from "@/src/data/daily/familySchema";
import { getFamilyContentId, resolveDailyPatch } from "@/src/data/daily/resolveDailyPatch";

import {
  listFileIds,
  readCheckpointFile,
  readContentFile,
  readLessonFile,
  readSequence,
} from "./readContent";
import type { Selection } from "./selection";

/** The steps that share a source file, a trims file and a backing track. */
export type ContentUnit = {
  id: string;
  kind: "lesson" | "checkpoint" | "dailyFamily";
  /** Reads the source file, and throws if it is malformed. */
  resolve(trims: StepTrims): { backingTrackAsset: string; steps: Step[] };
};

function createLessonUnit(lessonId: string): ContentUnit {
  return {
    id: lessonId,
    kind: "lesson",
    resolve: (trims) => resolveLesson(readLessonFile(lessonId), { trims, getSequence: readSequence }),
  };
}

function createCheckpointUnit(actId: number): ContentUnit {
  const id = getCheckpointId(actId);
  return {
    id,
    kind: "checkpoint",
    resolve(trims) {
      const { backingTrackAsset, step } = resolveCheckpoint(readCheckpointFile(id), {
        trims,
        getSequence: readSequence,
      });
      return { backingTrackAsset, steps: [step] };
    },
  };
}

function listDailyFamilyUnits(): ContentUnit[] {
  const familyIds = listFileIds("content/daily", ".json");
  return familyIds.map((familyId) => ({
    id: getFamilyContentId(familyId),
    kind: "dailyFamily",
    resolve(trims) {
      const family = readContentFile(familySchema, `content/daily/${familyId}.json`);
      const steps = listCycleDays(familyIds)
        .filter((day) => day.familyId === familyId)
        .map((day) => resolveDailyPatch(day, family, { trims, getSequence: readSequence }).step);
      return { backingTrackAsset: family.backingTrackAsset, steps };
    },
  }));
}

export function listContentUnits({ lessonIds, checkpointActIds, hasDailyPatches }: Selection): ContentUnit[] {
  return [
    ...lessonIds.map(createLessonUnit),
    ...checkpointActIds.map(createCheckpointUnit),
    ...(hasDailyPatches ? listDailyFamilyUnits() : []),
  ];
}
