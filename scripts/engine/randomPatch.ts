import { createSeededRandom, pickItem, shuffleItems, type RandomSource } from "@/domain/random";
import type { ControlDefinition } from "@/domain/synth/controlDefinition";
import { CONTROL_IDS, getControlDefinition, setControlValue } from "@/domain/synth/controls";
import { PARAMETER_IDS } from "@/domain/synth/parameters";
import { INIT_PATCH } from "@/domain/synth/patch";
import { MAX_MATRIX_SLOTS, type ControlValue, type PatchParams } from "@/domain/synth/patchParams";
import { isRouteId } from "@/domain/synth/routes";
import { denormalizeValue } from "@/domain/synth/tapers";

function pickValue(definition: ControlDefinition, random: RandomSource): ControlValue {
  if (definition.kind === "switch") return random() < 0.5;
  if (definition.kind === "choice") return pickItem(definition.options, random).value;
  if (random() < 0.3) return pickItem([definition.min, definition.max], random);

  const value = denormalizeValue(definition, random());
  return definition.isInteger ? Math.round(value) : value;
}

/** Returns a valid patch with every field random. Three knobs in ten are at an end of their range. */
export function createRandomPatch(seed: number): PatchParams {
  const random = createSeededRandom(`patch ${seed}`);
  const routeCount = Math.floor(random() * (MAX_MATRIX_SLOTS + 1));
  const routeIds = shuffleItems(CONTROL_IDS.filter(isRouteId), random).slice(0, routeCount);
  return [...PARAMETER_IDS, ...routeIds].reduce(
    (patch, controlId) =>
      setControlValue(patch, controlId, pickValue(getControlDefinition(controlId), random)),
    INIT_PATCH,
  );
}
