import { createSeededRandom } from "@/domain/random";
import type { LocalDate } from "@/domain/time";
import { mixValues, sampleSine } from "@/src/components/ui/line-art/curves";
import type { Curve, Drawing } from "@/src/components/ui/line-art/drawing";

/** A different wave for each date. It does not depend on the patch, so it cannot give the answer away. */
export function createDailyDrawing(date: LocalDate): Drawing {
  const random = createSeededRandom(date);
  const cycleCount = mixValues(6, 10, random());
  const skew = mixValues(0.65, 1.5, random());
  const chirp = mixValues(0.8, 1.3, random());
  const sampleWave: Curve = (x) => Math.sin(Math.PI * x ** skew) * sampleSine(cycleCount * x ** chirp);
  return [sampleWave, (x) => 0.55 * sampleWave(x)];
}
