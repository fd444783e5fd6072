import type { NumberControl } from "./controlDefinition";
import { getControlDefinition, getControlValue } from "./controls";
import { isSyncedRate } from "./knobPositions";
import { findNearestDivision } from "./lfoDivisions";
import type { ControlId, PatchParams } from "./patchParams";
import { DESTINATIONS, isRouteId, ROUTES } from "./routes";

function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? "+" : "−"}${magnitude}`;
}

function formatHertz(frequencyHz: number): string {
  if (frequencyHz >= 999.5) return `${(frequencyHz / 1000).toFixed(1)} kHz`;
  if (frequencyHz >= 10) return `${Math.round(frequencyHz)} Hz`;
  return `${frequencyHz.toFixed(frequencyHz >= 1 ? 1 : 2)} Hz`;
}

function formatSeconds(seconds: number): string {
  const milliseconds = Math.round(seconds * 1000);
  return milliseconds >= 1000 ? `${seconds.toFixed(1)} s` : `${milliseconds} ms`;
}

function formatPitchOffset(semitones: number): string {
  return Math.abs(semitones) < 1
    ? `${formatSigned(semitones * 100)} cents`
    : `${formatSigned(semitones, 1)} st`;
}

function formatNumber({ unit, min }: NumberControl, value: number): string {
  switch (unit) {
    case "percent":
      return min < 0 ? `${formatSigned(value * 100)}%` : `${Math.round(value * 100)}%`;
    case "hertz":
      return formatHertz(value);
    case "seconds":
      return formatSeconds(value);
    case "cents":
      return `${formatSigned(value)} cents`;
    case "semitones":
      return `${formatSigned(value)} st`;
    case "decibels":
      return `${formatSigned(value, 1)} dB`;
  }
}

/** Returns a control's value as the learner reads it: "1.3 kHz", "Low-pass", "1/8". */
export function formatControlValue(patch: PatchParams, controlId: ControlId): string {
  const definition = getControlDefinition(controlId);
  const value = getControlValue(patch, controlId);

  if (definition.kind === "switch") return value ? "On" : "Off";
  if (definition.kind === "choice")
    return definition.options.find((option) => option.value === value)?.label ?? String(value);
  if (isSyncedRate(patch, controlId)) return findNearestDivision(patch.lfo.rateHz).label;
  if (isRouteId(controlId)) {
    const { depth, depthUnit } = DESTINATIONS[ROUTES[controlId].dest];
    if (depthUnit === "semitones") return formatPitchOffset(Number(value) * depth);
  }
  return formatNumber(definition, Number(value));
}
