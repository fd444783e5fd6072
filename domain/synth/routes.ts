import type { NumberControl } from "./controlDefinition";
import {
  MATRIX_DESTINATIONS,
  MATRIX_SOURCES,
  type MatrixDestination,
  type MatrixSlot,
  type MatrixSource,
  type RouteId,
} from "./patchParams";

export type Route = Pick<MatrixSlot, "source" | "dest">;

/** The LFO moves in [-1, 1]. The filter envelope and velocity move in [0, 1]. */
export const SOURCE_LABELS: Record<MatrixSource, string> = {
  lfo: "LFO",
  env2: "Envelope",
  velocity: "Velocity",
};

type Destination = {
  label: string;
  /** The offset that a source value of 1 adds at an amount of 1, in `depthUnit`. */
  depth: number;
  /**
   * `attenuation` never boosts. Its gain is `1 - |amount| * (1 - level)`, where `level` is the source mapped to
   * [0, 1], and inverted for a negative amount.
   */
  depthUnit: "semitones" | "octaves" | "linear" | "attenuation";
};

export const DESTINATIONS: Record<MatrixDestination, Destination> = {
  pitch: { label: "pitch", depth: 24, depthUnit: "semitones" },
  "osc2.pitch": { label: "osc 2 pitch", depth: 24, depthUnit: "semitones" },
  "osc1.position": { label: "position", depth: 1, depthUnit: "linear" },
  "osc2.position": { label: "osc 2 position", depth: 1, depthUnit: "linear" },
  "osc2.level": { label: "osc 2 level", depth: 1, depthUnit: "linear" },
  "noise.level": { label: "noise", depth: 1, depthUnit: "linear" },
  // `filter.envAmount` has the same depth.
  "filter.cutoffHz": { label: "cutoff", depth: 5, depthUnit: "octaves" },
  "filter.resonance": { label: "resonance", depth: 1, depthUnit: "linear" },
  "amp.level": { label: "volume", depth: 1, depthUnit: "attenuation" },
  "lfo.rateHz": { label: "LFO rate", depth: 4, depthUnit: "octaves" },
  fm: { label: "FM", depth: 1, depthUnit: "linear" },
  ring: { label: "ring mod", depth: 1, depthUnit: "linear" },
};

const SOURCE_PHRASES: Record<MatrixSource, string> = {
  lfo: "the LFO",
  env2: "the filter envelope",
  velocity: "playing harder",
};

export function getRouteId({ source, dest }: Route): RouteId {
  return `mod.${source}.${dest}`;
}

function defineRoute({ source, dest }: Route): NumberControl & Route {
  const { label, depthUnit } = DESTINATIONS[dest];
  const name = `${SOURCE_LABELS[source]} to ${label}`;
  return {
    source,
    dest,
    kind: "number",
    min: -1,
    max: 1,
    defaultValue: 0,
    // A vibrato uses about 1% of the pitch depth, so pitch routes need the finer taper.
    taper: depthUnit === "semitones" ? "cubic" : "quadratic",
    unit: "percent",
    section: "mod",
    label: name,
    name,
    tooHigh: `moving the ${label} more`,
    tooLow: `moving the ${label} less`,
    description: `How far ${SOURCE_PHRASES[source]} moves the ${label}.`,
  };
}

const routeDefinitions = MATRIX_SOURCES.flatMap((source) =>
  MATRIX_DESTINATIONS.map((dest) => defineRoute({ source, dest })),
);

/** The amount control of every possible route. */
export const ROUTES = Object.fromEntries(
  routeDefinitions.map((route) => [getRouteId(route), route]),
) as Record<RouteId, NumberControl & Route>;

export function isRouteId(id: string): id is RouteId {
  return Object.hasOwn(ROUTES, id);
}
