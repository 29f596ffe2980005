import { z } from 'zod';

import type { Card } from '../card/buildCard';
import { MAX_RANGE_YD } from '../rifles/rangeGrid';
import { RIFLE_LIMITS } from '../rifles/rifle';
import { UNITS, type Unit } from '../units/units';
import { createFieldSchema, createNumberDraft, type NumberDraft } from '../validation/drafts';
import type { TruingShot } from './truing';

/** Beyond the travel of any turret. */
const MAX_DIAL_UNITS = { MOA: 150, MRAD: 45 };

export interface TruingDraft {
  rangeYd: NumberDraft;
  dialUnits: NumberDraft;
  areConditionsConfirmed: boolean;
}

/** The units in which the dial can be typed: clicks, then the turret's own. */
export function listDialEntryUnits({ rifle }: Card): [Unit, Unit] {
  return [{ ...UNITS.click, scale: 1 / rifle.clickValue }, UNITS[rifle.dialUnit]];
}

export function createTruingDraft(card: Card): TruingDraft {
  const [clickUnit, turretUnit] = listDialEntryUnits(card);
  return {
    rangeYd: createNumberDraft(null, card.units.distance),
    dialUnits: createNumberDraft(
      null,
      card.rifle.correctionMode === 'dial' ? turretUnit : clickUnit,
    ),
    areConditionsConfirmed: false,
  };
}

export function createTruingFormSchema({ rifle }: Card): z.ZodType<TruingShot, TruingDraft> {
  const maxDialUnits = MAX_DIAL_UNITS[rifle.dialUnit];
  return z.object({
    rangeYd: createFieldSchema({
      name: 'Range',
      limits: { min: RIFLE_LIMITS.zeroRangeYd.min, max: MAX_RANGE_YD },
    }),
    dialUnits: createFieldSchema({ name: 'The dial', limits: { min: 0, max: maxDialUnits } }),
    areConditionsConfirmed: z
      .boolean()
      .refine(Boolean, 'Confirm the conditions first. Thin air would pass for a faster bullet.'),
  });
}
