import type { Sample } from './types';

/** Interpolates at `rangeYd`, or returns null outside the sampled interval. */
export function interpolateSample(samples: readonly Sample[], rangeYd: number): Sample | null {
  let lowerIndex = 0;
  let upperIndex = samples.length - 1;
  if (!(rangeYd >= 0 && rangeYd <= samples[upperIndex]!.rangeYd)) return null;

  while (upperIndex - lowerIndex > 1) {
    const middleIndex = (lowerIndex + upperIndex) >> 1;
    if (samples[middleIndex]!.rangeYd <= rangeYd) lowerIndex = middleIndex;
    else upperIndex = middleIndex;
  }
  const lower = samples[lowerIndex]!;
  const upper = samples[upperIndex]!;
  const spanYd = upper.rangeYd - lower.rangeYd;
  const fraction = (rangeYd - lower.rangeYd) / spanYd;
  const slopeChange = upper.slopeInPerYd - lower.slopeInPerYd;
  // The path is a parabola between samples: the chord plus the sag that `slopeChange` implies.
  const sagIn = (-slopeChange * spanYd * fraction * (1 - fraction)) / 2;
  return {
    rangeYd,
    pathIn: lower.pathIn + (upper.pathIn - lower.pathIn) * fraction + sagIn,
    slopeInPerYd: lower.slopeInPerYd + slopeChange * fraction,
    velocityFps: lower.velocityFps + (upper.velocityFps - lower.velocityFps) * fraction,
    timeS: lower.timeS + (upper.timeS - lower.timeS) * fraction,
  };
}

/**
 * The first sample, interpolated, at which `getValue` is no longer positive; null if there is none.
 */
export function findFirstCrossing(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number,
): Sample | null {
  const index = samples.findIndex((sample) => getValue(sample) <= 0);
  if (index <= 0) return samples[index] ?? null;
  const lower = samples[index - 1]!;
  const upper = samples[index]!;
  const fraction = getValue(lower) / (getValue(lower) - getValue(upper));
  const rangeYd = lower.rangeYd + (upper.rangeYd - lower.rangeYd) * fraction;
  return interpolateSample(samples, Math.min(rangeYd, upper.rangeYd));
}

/** The highest point. The path is concave, so it has one maximum. */
export function findApex(samples: readonly Sample[]): Sample {
  return (
    findFirstCrossing(samples, (sample) => sample.slopeInPerYd) ?? samples[samples.length - 1]!
  );
}
