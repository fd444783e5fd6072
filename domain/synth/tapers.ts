import { clamp } from "../math";

/**
 * How a knob's position in [0, 1] maps to a value.
 * `time` is logarithmic but reaches zero. `quadratic` and `cubic` are bipolar and finer near zero.
 */
export type Taper = "linear" | "logarithmic" | "time" | "quadratic" | "cubic";

export type TaperedRange = { min: number; max: number; taper: Taper };

/** Times below about 20 ms all sound instant, so the `time` taper is close to linear there. */
const TIME_KNEE_SECONDS = 0.02;

const BIPOLAR_EXPONENTS = { quadratic: 2, cubic: 3 };

function raiseMagnitude(value: number, exponent: number): number {
  return Math.sign(value) * Math.abs(value) ** exponent;
}

/** Returns the knob position of `value`, in [0, 1]. */
export function normalizeValue({ min, max, taper }: TaperedRange, value: number): number {
  const clampedValue = clamp(value, min, max);
  switch (taper) {
    case "linear":
      return (clampedValue - min) / (max - min);
    case "logarithmic":
      return Math.log(clampedValue / min) / Math.log(max / min);
    case "time":
      return Math.log1p(clampedValue / TIME_KNEE_SECONDS) / Math.log1p(max / TIME_KNEE_SECONDS);
    case "quadratic":
    case "cubic":
      return (raiseMagnitude(clampedValue / max, 1 / BIPOLAR_EXPONENTS[taper]) + 1) / 2;
  }
}

function applyTaper({ min, max, taper }: TaperedRange, position: number): number {
  switch (taper) {
    case "linear":
      return min + position * (max - min);
    case "logarithmic":
      return min * (max / min) ** position;
    case "time":
      return TIME_KNEE_SECONDS * Math.expm1(position * Math.log1p(max / TIME_KNEE_SECONDS));
    case "quadratic":
    case "cubic":
      return max * raiseMagnitude(2 * position - 1, BIPOLAR_EXPONENTS[taper]);
  }
}

/** Returns the value at a knob position. It is always within the range. */
export function denormalizeValue(range: TaperedRange, position: number): number {
  return clamp(applyTaper(range, position), range.min, range.max);
}
