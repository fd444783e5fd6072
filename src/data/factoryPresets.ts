import { z } from "zod";

import bass from "@/content/factory-presets/bass.json";
import effects from "@/content/factory-presets/effects.json";
import keys from "@/content/factory-presets/keys.json";
import lead from "@/content/factory-presets/lead.json";
import pad from "@/content/factory-presets/pad.json";
import pluck from "@/content/factory-presets/pluck.json";
import factoryTrimsJson from "@/content/generated/factoryTrims.json";
import { createPatch } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";

import { parseContent, patchOverridesSchema, textSchema } from "./course/parseContent";

const FACTORY_CATEGORIES = ["bass", "lead", "pluck", "keys", "pad", "effects"] as const;
export type FactoryCategory = (typeof FACTORY_CATEGORIES)[number];

export type FactoryPreset = {
  id: string;
  name: string;
  category: FactoryCategory;
  /** One sentence on how the sound is made. */
  description: string;
  /** A sequence that suits the sound. */
  sequenceId: string;
  /** `gainDb` holds the generated loudness trim. */
  params: PatchParams;
};

const CATEGORY_FILES: Record<FactoryCategory, unknown> = { bass, lead, pluck, keys, pad, effects };
const GAIN_DB_BY_PRESET_ID: Record<string, number> = factoryTrimsJson;

const categoryFileSchema = z.array(
  z.strictObject({
    id: textSchema,
    name: textSchema,
    description: textSchema,
    sequenceId: textSchema,
    patch: patchOverridesSchema,
  }),
);

function loadCategory(category: FactoryCategory): FactoryPreset[] {
  const filePath = `content/factory-presets/${category}.json`;
  return parseContent(categoryFileSchema, CATEGORY_FILES[category], filePath).map(({ patch, ...preset }) => ({
    ...preset,
    category,
    params: createPatch({ ...patch, gainDb: GAIN_DB_BY_PRESET_ID[preset.id] }),
  }));
}

let cachedPresets: FactoryPreset[] | undefined;

/** Returns the same array on every call, in the order of `FACTORY_CATEGORIES`. */
export function getFactoryPresets(): FactoryPreset[] {
  cachedPresets ??= FACTORY_CATEGORIES.flatMap(loadCategory);
  return cachedPresets;
}
