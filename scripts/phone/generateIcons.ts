import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { COLORS } from "@/src/components/ui/tokens";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/icons");

/** The wave is drawn around the origin, in units where it is `WAVE_WIDTH` wide. */
const WAVE_WIDTH = 100;
const WAVE_AMPLITUDE = 22;
/** Just after its trough, the sine continues along its tangent as the ramp of a saw. */
const SINE_END_PHASE = 1.68 * Math.PI;
const SINE_SEGMENT_COUNT = 300;

type Icon = {
  sizePixels: number;
  /** The wave's share of the image's width. */
  waveFraction: number;
  waveColor: string;
  strokeWidth: number;
  backgroundColor?: string;
};

const ICONS: Record<string, Icon> = {
  icon: {
    sizePixels: 1024,
    waveFraction: 0.7,
    waveColor: COLORS.accent,
    strokeWidth: 8,
    backgroundColor: COLORS.brand,
  },
  // Android shows only a central circle, with 61% of an adaptive icon's width.
  "adaptive-icon": { sizePixels: 1024, waveFraction: 0.45, waveColor: COLORS.accent, strokeWidth: 8 },
  "monochrome-icon": { sizePixels: 1024, waveFraction: 0.45, waveColor: COLORS.white, strokeWidth: 8 },
  "notification-icon": { sizePixels: 96, waveFraction: 0.82, waveColor: COLORS.white, strokeWidth: 11 },
  "splash-icon": { sizePixels: 1024, waveFraction: 0.7, waveColor: COLORS.accent, strokeWidth: 8 },
};

/** A sine that turns into a saw. It starts and ends at 0. */
function createWavePoints(): string {
  const sine = Array.from({ length: SINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const phase = (index / SINE_SEGMENT_COUNT) * SINE_END_PHASE;
    return { phase, value: Math.sin(phase) };
  });
  const rampSlope = Math.cos(SINE_END_PHASE);
  const resetPhase = SINE_END_PHASE + (1 - Math.sin(SINE_END_PHASE)) / rampSlope;
  const endPhase = resetPhase + 1 / rampSlope;
  const saw = [
    { phase: resetPhase, value: 1 },
    { phase: resetPhase, value: -1 },
    { phase: endPhase, value: 0 },
  ];
  return [...sine, ...saw]
    .map(({ phase, value }) => `${(phase / endPhase - 0.5) * WAVE_WIDTH},${-value * WAVE_AMPLITUDE}`)
    .join(" ");
}

function createSvg({ sizePixels, waveFraction, waveColor, strokeWidth }: Icon): string {
  const extent = WAVE_WIDTH / waveFraction;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">
      <polyline points="${createWavePoints()}" fill="none" stroke="${waveColor}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  const image = new Resvg(createSvg(icon), { background: icon.backgroundColor }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}
