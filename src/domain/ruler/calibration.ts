import { z } from 'zod';

import { UNITS } from '../units/units';
import { createBoundedSchema, isWithinLimits } from '../validation/limits';

/** ISO/IEC 7810 ID-1. */
export const BANK_CARD_MM = { length: 85.6, width: 53.98, cornerRadius: 3.18 };

/** 160 dp per inch, the density that both platforms aim at. */
export const NOMINAL_DP_PER_MM = 160 / UNITS.millimetre.scale;

/** The nominal density ± 30%, which covers the platforms' display-size and zoom settings. */
const PLAUSIBLE_DP_PER_MM = { min: 4.4, max: 8.2 };

const screenMetricsSchema = z.object({
  widthDp: z.number(),
  heightDp: z.number(),
  pixelRatio: z.number(),
});
export type ScreenMetrics = z.infer<typeof screenMetricsSchema>;

export const calibrationSchema = z.object({
  dpPerMm: createBoundedSchema(PLAUSIBLE_DP_PER_MM),
  screen: screenMetricsSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

/** The calibration for a card edge of `cardLengthDp`, or null if no phone has that density. */
export function createCalibration(cardLengthDp: number, screen: ScreenMetrics): Calibration | null {
  const dpPerMm = cardLengthDp / BANK_CARD_MM.length;
  return isWithinLimits(dpPerMm, PLAUSIBLE_DP_PER_MM) ? { dpPerMm, screen } : null;
}

/** A display-size setting changes the physical size of a dp, and with it these metrics. */
export function isCalibrationCurrent(calibration: Calibration, screen: ScreenMetrics): boolean {
  const { widthDp, heightDp, pixelRatio } = calibration.screen;
  return (
    widthDp === screen.widthDp && heightDp === screen.heightDp && pixelRatio === screen.pixelRatio
  );
}
