import type { LocalDate } from "@/domain/time";

import { getCycleDay } from "./dailyCycle";
import { familySchema } from "./familySchema";
import { getFamilyContentId, resolveDailyPatch, type DailyPatch } from "./resolveDailyPatch";
import { readBundledFile } from "../course/bundledFiles";
import { loadSequence } from "../course/loadContent";
import { parseContent } from "../course/parseContent";
import { DAILY_FAMILY_FILES, TRIM_FILES } from "../generated/contentFiles";

/** Depends only on `date` and the bundled content, so every device returns the same patch. */
export function generateDailyPatch(date: LocalDate): DailyPatch {
  const day = getCycleDay(date, Object.keys(DAILY_FAMILY_FILES.loaders));
  const familyJson = readBundledFile(DAILY_FAMILY_FILES, day.familyId);
  const family = parseContent(familySchema, familyJson, `content/daily/${day.familyId}.json`);
  const trims = readBundledFile(TRIM_FILES, getFamilyContentId(day.familyId));
  return resolveDailyPatch(day, family, { trims, getSequence: loadSequence });
}
