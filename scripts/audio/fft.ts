type FftPlan = { cosines: Float64Array; sines: Float64Array; reversedIndexes: Uint32Array };

const plansBySize = new Map<number, FftPlan>();

function createPlan(size: number): FftPlan {
  if (size < 2 || !Number.isInteger(Math.log2(size)))
    throw new RangeError(`window.length must be a power of two, got ${size}`);

  const angles = Float64Array.from({ length: size / 2 }, (_, index) => (-2 * Math.PI * index) / size);
  const reversedIndexes = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    reversedIndexes[index] = (reversedIndexes[index >> 1]! >> 1) + (index % 2) * (size / 2);
  }
  return { cosines: angles.map(Math.cos), sines: angles.map(Math.sin), reversedIndexes };
}

function getPlan(size: number): FftPlan {
  const plan = plansBySize.get(size) ?? createPlan(size);
  plansBySize.set(size, plan);
  return plan;
}

/** A radix-2 FFT of values that are already in bit-reversed order. */
function transformInPlace(real: Float64Array, imaginary: Float64Array, { cosines, sines }: FftPlan): void {
  const size = real.length;
  for (let halfSize = 1, stride = size >> 1; halfSize < size; halfSize <<= 1, stride >>= 1) {
    for (let start = 0; start < size; start += 2 * halfSize) {
      for (let index = 0; index < halfSize; index++) {
        const even = start + index;
        const odd = even + halfSize;
        const cosine = cosines[index * stride]!;
        const sine = sines[index * stride]!;
        const rotatedReal = real[odd]! * cosine - imaginary[odd]! * sine;
        const rotatedImaginary = real[odd]! * sine + imaginary[odd]! * cosine;
        real[odd] = real[even]! - rotatedReal;
        imaginary[odd] = imaginary[even]! - rotatedImaginary;
        real[even]! += rotatedReal;
        imaginary[even]! += rotatedImaginary;
      }
    }
  }
}

export function createHannWindow(size: number): Float64Array {
  return Float64Array.from(
    { length: size },
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / size),
  );
}

/**
 * Returns the power of bins 0 to `window.length / 2`, scaled so that a full-scale sine on a bin reads 1. It
 * analyzes the first `window.length` samples, and pads a shorter input with zeros.
 */
export function calculatePowerSpectrum(samples: ArrayLike<number>, window: ArrayLike<number>): Float64Array {
  const size = window.length;
  const plan = getPlan(size);
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  let windowSum = 0;
  for (let index = 0; index < size; index++) {
    if (index < samples.length) real[plan.reversedIndexes[index]!] = samples[index]! * window[index]!;
    windowSum += window[index]!;
  }
  transformInPlace(real, imaginary, plan);

  const scale = (2 / windowSum) ** 2;
  const powers = new Float64Array(size / 2 + 1);
  for (let bin = 0; bin < powers.length; bin++) {
    powers[bin] = (real[bin]! * real[bin]! + imaginary[bin]! * imaginary[bin]!) * scale;
  }
  return powers;
}
