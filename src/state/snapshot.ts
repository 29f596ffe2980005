import { dequal } from 'dequal/lite';

import { resolveConditions, type Conditions } from '../domain/atmosphere/conditions';
import { formatConditionsSource } from '../domain/atmosphere/formatConditions';
import { buildActiveCard } from '../domain/card/buildActiveCard';
import type { Card } from '../domain/card/buildCard';
import type { UserData } from '../domain/data/userData';
import { UNIT_SYSTEMS, type UnitSystem } from '../domain/units/units';
import type { LookupFailure } from '../weather/lookUpWeather';

export type { LookupFailure };

export interface LookupState {
  isInProgress: boolean;
  isStale: boolean;
  failure: LookupFailure | null;
}

export const IDLE_LOOKUP: LookupState = { isInProgress: false, isStale: false, failure: null };

/** Everything that the screens read. A part that has not changed keeps its identity. */
export interface Snapshot {
  data: UserData;
  units: UnitSystem;
  conditions: Conditions;
  conditionsLabel: string;
  card: Card | null;
  lookup: LookupState;
  /** The lookup is on but supplies no values, and its first attempt is over. */
  isLookupUnavailable: boolean;
}

function reuseIfEqual<Value>(value: Value, previousValue: Value | undefined): Value {
  return previousValue !== undefined && dequal(value, previousValue) ? previousValue : value;
}

export function deriveSnapshot(
  { data, lookup }: Pick<Snapshot, 'data' | 'lookup'>,
  nowMs: number,
  previous?: Snapshot,
): Snapshot {
  const { settings } = data;
  const units = UNIT_SYSTEMS[settings.distanceUnit];
  const conditions = reuseIfEqual(resolveConditions(settings, nowMs), previous?.conditions);
  const isFirstAttempt =
    lookup.isInProgress && lookup.failure === null && settings.observation === null;
  return {
    data,
    units,
    conditions,
    conditionsLabel: formatConditionsSource(conditions, units, nowMs),
    card: buildActiveCard(data, conditions, previous?.card),
    lookup: reuseIfEqual(lookup, previous?.lookup),
    isLookupUnavailable:
      settings.isLookupEnabled && conditions.source !== 'local' && !isFirstAttempt,
  };
}
