import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { PatchParams } from "@/domain/synth/patchParams";

import { createEnvelopeLevels, getEnvelopePoints } from "./envelopeLayout";
import { getPulseDepth } from "./patchDrawings";
import { createMixedWaveCurve, createWavetableCurve } from "./signalCurves";
import { mixValues, sampleSine } from "../../ui/line-art/curves";
import type { Curve } from "../../ui/line-art/drawing";
import { LineArt } from "../../ui/line-art/LineArt";
import type { Palette } from "../../ui/tokens";

export const THUMBNAIL_DRAWING_SIZE = { width: 48, height: 32 };

const SLOW_ATTACK_SECONDS = 0.1;
const LOW_SUSTAIN_LEVEL = 0.5;
const STRONG_PULSE_DEPTH = 0.45;

/** Draws the feature that is most audible: a pulse, a swell, a pluck, or else the wave itself. */
function createThumbnailCurve(patch: PatchParams): Curve {
  const { ampEnv } = patch;
  const sampleTone = createWavetableCurve(patch.osc1, 6);

  const pulseDepth = getPulseDepth(patch);
  if (pulseDepth > STRONG_PULSE_DEPTH)
    return (x) => sampleSine(10 * x) * mixValues(1, sampleSine(x) ** 2, pulseDepth + 0.3);

  const isSwell = ampEnv.a > SLOW_ATTACK_SECONDS;
  if (!isSwell && ampEnv.s > LOW_SUSTAIN_LEVEL) return createMixedWaveCurve(patch, 2.5);

  const [, decayEnd, releaseEnd] = getEnvelopePoints(ampEnv);
  const getLevel = createEnvelopeLevels(ampEnv);
  if (isSwell) return (x) => sampleTone(x) * getLevel(x * releaseEnd.x) * Math.sin(Math.PI * x);
  return (x) => sampleTone(x) * Math.sqrt(getLevel(0.7 * x * decayEnd.x));
}

export function ThumbnailFrame({ color, children }: { color: string; children: ReactNode }) {
  return (
    <View className="rounded-xl px-1.5 py-2.5" style={{ backgroundColor: color }}>
      <View style={THUMBNAIL_DRAWING_SIZE}>{children}</View>
    </View>
  );
}

type PatchThumbnailProps = { patch: PatchParams; palette: Palette };

export const PatchThumbnail = memo(function PatchThumbnail({ patch, palette }: PatchThumbnailProps) {
  return (
    <ThumbnailFrame color={palette.tint}>
      <LineArt
        drawing={[createThumbnailCurve(patch)]}
        strokeWidth={1.8}
        color={palette.base}
        {...THUMBNAIL_DRAWING_SIZE}
      />
    </ThumbnailFrame>
  );
});
