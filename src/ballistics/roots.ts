const MAX_SECANT_ITERATIONS = 20;

/** The x in [`lower`, `upper`] at which the increasing function `getError` changes sign. */
export function findRootByBisection(
  getError: (x: number) => number,
  lower: number,
  upper: number,
  tolerance: number,
): number {
  while (upper - lower > tolerance) {
    const middle = (lower + upper) / 2;
    if (getError(middle) < 0) lower = middle;
    else upper = middle;
  }
  return (lower + upper) / 2;
}

interface SecantOptions {
  initialX: number;
  /** Estimate of the derivative at `initialX`. */
  initialSlope: number;
  maxX: number;
  errorTolerance: number;
}

/**
 * The root of a nearly linear function that is expensive to evaluate. Returns null when `getError`
 * does, or when the iteration exceeds `maxX` or does not converge.
 */
export function findRootBySecant(
  getError: (x: number) => number | null,
  { initialX, initialSlope, maxX, errorTolerance }: SecantOptions,
): number | null {
  let x = initialX;
  let slope = initialSlope;
  let previous: { x: number; error: number } | null = null;
  for (let iteration = 0; iteration < MAX_SECANT_ITERATIONS && Math.abs(x) <= maxX; iteration++) {
    const error = getError(x);
    if (error === null) return null;
    if (Math.abs(error) <= errorTolerance) return x;
    if (previous) slope = (error - previous.error) / (x - previous.x);
    previous = { x, error };
    x -= error / slope;
  }
  return null;
}
