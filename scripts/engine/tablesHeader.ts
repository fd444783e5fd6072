import type { ControlDefinition } from "@/domain/synth/controlDefinition";
import { CONTROL_IDS, getControlDefinition } from "@/domain/synth/controls";
import { ENVELOPE_CURVE_FLOOR, MIN_ATTACK_SECONDS, MIN_FALL_SECONDS } from "@/domain/synth/envelopeCurve";
import { RESONANCE_ATTENUATION, RESONANCE_OCTAVES } from "@/domain/synth/filterResponse";
import { LFO_DIVISIONS, REFERENCE_TEMPO_BPM } from "@/domain/synth/lfoDivisions";
import { PARAMETER_IDS } from "@/domain/synth/parameters";
import {
  FILTER_TYPES,
  LFO_SHAPES,
  MATRIX_DESTINATIONS,
  MATRIX_SOURCES,
  VOICE_MODES,
  WAVETABLES,
  type ControlId,
} from "@/domain/synth/patchParams";
import { DESTINATIONS } from "@/domain/synth/routes";
import { MAX_SEQUENCE_NOTES } from "@/domain/synth/sequence";
import { encodeControlValue } from "@/src/services/audio/synthEncoding";
import {
  SCOPE_SAMPLE_COUNT,
  SPECTRUM_BAND_COUNT,
  SPECTRUM_FLOOR_DB,
  SPECTRUM_MAX_HZ,
  SPECTRUM_MIN_HZ,
} from "@/src/services/audio/synthEngine";

/** `filter.cutoffHz` becomes `FilterCutoffHz`. */
function formatEnumerator(id: string): string {
  return id.replace(/(?:^|\.)(\w)/g, (_match, initial: string) => initial.toUpperCase());
}

function formatEnum(name: string, ids: readonly string[]): string {
  const enumerators = ids.map((id) => `  ${formatEnumerator(id)},\n`).join("");
  return `enum class ${name} {\n${enumerators}};\ninline constexpr int k${name}Count = ${ids.length};`;
}

function getRange(definition: ControlDefinition): [min: number, max: number, isInteger: boolean] {
  switch (definition.kind) {
    case "switch":
      return [0, 1, true];
    case "choice":
      return [0, definition.options.length - 1, true];
    case "number":
      return [definition.min, definition.max, definition.isInteger ?? false];
  }
}

function formatRangeRow(controlId: ControlId): string {
  const definition = getControlDefinition(controlId);
  const fields = [...getRange(definition), encodeControlValue(controlId, definition.defaultValue)];
  return `    {${fields.join(", ")}},  // ${controlId}`;
}

/** Returns the C++ form of the tables in domain/synth. */
export function createTablesHeader(): string {
  return `// Generated from domain/synth by \`npm run generate:engine\`. Do not edit.
// clang-format off
#pragma once

namespace earshape {

${formatEnum("Parameter", PARAMETER_IDS)}

${formatEnum("Wavetable", WAVETABLES)}

${formatEnum("FilterType", FILTER_TYPES)}

${formatEnum("LfoShape", LFO_SHAPES)}

${formatEnum("VoiceMode", VOICE_MODES)}

${formatEnum("Source", MATRIX_SOURCES)}

${formatEnum("Destination", MATRIX_DESTINATIONS)}

struct ControlRange {
  float min;
  float max;
  bool isInteger;
  float defaultValue;
};

inline constexpr int kControlCount = ${CONTROL_IDS.length};
inline constexpr ControlRange kControlRanges[kControlCount] = {
${CONTROL_IDS.map(formatRangeRow).join("\n")}
};

inline constexpr float kDestinationDepths[] = {${MATRIX_DESTINATIONS.map((dest) => DESTINATIONS[dest].depth).join(", ")}};
inline constexpr double kLfoDivisionBeats[] = {${LFO_DIVISIONS.map((division) => division.beatsPerCycle).join(", ")}};
inline constexpr double kReferenceTempoBpm = ${REFERENCE_TEMPO_BPM};
inline constexpr float kResonanceOctaves = ${RESONANCE_OCTAVES};
inline constexpr float kResonanceAttenuation = ${RESONANCE_ATTENUATION};
inline constexpr float kEnvelopeCurveFloor = ${ENVELOPE_CURVE_FLOOR};
inline constexpr float kMinAttackSeconds = ${MIN_ATTACK_SECONDS};
inline constexpr float kMinFallSeconds = ${MIN_FALL_SECONDS};
inline constexpr int kMaxSequenceNotes = ${MAX_SEQUENCE_NOTES};
inline constexpr int kScopeSampleCount = ${SCOPE_SAMPLE_COUNT};
inline constexpr int kSpectrumBandCount = ${SPECTRUM_BAND_COUNT};
inline constexpr float kSpectrumMinHz = ${SPECTRUM_MIN_HZ};
inline constexpr float kSpectrumMaxHz = ${SPECTRUM_MAX_HZ};
inline constexpr float kSpectrumFloorDb = ${SPECTRUM_FLOOR_DB};

}  // namespace earshape
`;
}
