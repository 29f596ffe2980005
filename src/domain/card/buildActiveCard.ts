import type { Conditions } from '../atmosphere/conditions';
import { findActiveRifle, type UserData } from '../data/userData';
import { getLoad } from '../loads/library';
import { UNIT_SYSTEMS } from '../units/units';
import { buildCard, type Card } from './buildCard';

/** The active rifle's card, or null without a rifle. Reuses `previousCard` if its source is unchanged. */
export function buildActiveCard(
  data: UserData,
  conditions: Conditions,
  previousCard: Card | null = null,
): Card | null {
  const rifle = findActiveRifle(data.rifles);
  if (!rifle) return null;
  const load = getLoad(rifle.loadRef, data.customLoads);
  const units = UNIT_SYSTEMS[data.settings.distanceUnit];
  const isUnchanged =
    previousCard?.rifle === rifle &&
    previousCard.load === load &&
    previousCard.conditions === conditions &&
    previousCard.units === units;
  return isUnchanged ? previousCard : buildCard({ rifle, load, conditions, units });
}
