import type { ReactNode } from "react";
import { View } from "react-native";

import { getKnobPosition } from "@/domain/synth/knobPositions";
import type { PatchParams } from "@/domain/synth/patchParams";

import { getPulseDepth } from "./patchDrawings";
import { createMixedWaveCurve, smoothCurve } from "./signalCurves";
import { createToneCurve, mixValues, samplePeak, sampleSine } from "../../ui/line-art/curves";
import type { Curve } from "../../ui/line-art/drawing";
import { LineArt } from "../../ui/line-art/LineArt";
import type { Palette } from "../../ui/tokens";

export const THUMBNAIL_DRAWING_SIZE = { width: 48, height: 32 };

const SLOW_ATTACK_SECONDS = 0.1;
const LOW_SUSTAIN_LEVEL = 0.4;
const STRONG_PULSE_DEPTH = 0.45;
const MIN_PULSE_RATE_HZ = 1;

/** Draws the patch's wave. A low-pass filter rounds it off, as it does the sound. */
function createFilteredWaveCurve(patch: PatchParams, cycleCount: number): Curve {
  const brightness = patch.filter.type === "lp" ? getKnobPosition(patch, "filter.cutoffHz") : 1;
  return smoothCurve(createMixedWaveCurve(patch, cycleCount), mixValues(0.08, 0.015, brightness));
}

/** Draws the feature that is most audible: a pulse, a swell, a pluck, or else the wave itself. */
function createThumbnailCurve(patch: PatchParams): Curve {
  const pulseDepth = getPulseDepth(patch);
  if (pulseDepth > STRONG_PULSE_DEPTH && patch.lfo.rateHz >= MIN_PULSE_RATE_HZ)
    return createToneCurve(10, (x) => mixValues(1, sampleSine(x) ** 2, pulseDepth + 0.3));

  if (patch.ampEnv.a > SLOW_ATTACK_SECONDS) {
    const peakX = getKnobPosition(patch, "ampEnv.a");
    return createToneCurve(7, (x) => samplePeak(x, peakX, 0.32));
  }
  if (patch.ampEnv.s < LOW_SUSTAIN_LEVEL) {
    const decayRate = mixValues(7, 0.5, getKnobPosition(patch, "ampEnv.d"));
    const cycleCount = Math.round(mixValues(3, 8, getKnobPosition(patch, "filter.cutoffHz")));
    return createToneCurve(cycleCount, (x) => Math.exp(-decayRate * x));
  }
  return createFilteredWaveCurve(patch, 2);
}

export function ThumbnailFrame({ color, children }: { color: string; children: ReactNode }) {
  return (
    <View className="rounded-xl px-1.5 py-2.5" style={{ backgroundColor: color }}>
      <View style={THUMBNAIL_DRAWING_SIZE}>{children}</View>
    </View>
  );
}

export function PatchDrawing({ patch, color }: { patch: PatchParams; color: string }) {
  return (
    <LineArt
      drawing={[createThumbnailCurve(patch)]}
      strokeWidth={1.8}
      color={color}
      {...THUMBNAIL_DRAWING_SIZE}
    />
  );
}

export function PatchThumbnail({ patch, palette }: { patch: PatchParams; palette: Palette }) {
  return (
    <ThumbnailFrame color={palette.tint}>
      <PatchDrawing patch={patch} color={palette.base} />
    </ThumbnailFrame>
  );
}
