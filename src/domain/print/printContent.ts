import { formatConditionsSource, formatWeatherValues } from '../atmosphere/formatConditions';
import type { Card } from '../card/buildCard';
import { formatInterval, listWarnings, NO_POINT_BLANK_TEXT } from '../card/formatSummary';
import { formatLoadWithCartridge, formatMuzzleVelocity } from '../loads/formatLoad';
import {
  formatClickValue,
  formatUnreachableZero,
  formatVitalZone,
  formatZero,
  formatZeroConditions,
} from '../rifles/formatRifle';
import { formatDate } from '../time';
import { joinDetails } from '../units/format';

/** The text that every printed card carries beside its rows. */
export interface PrintContent {
  rifleName: string;
  load: string;
  setup: string;
  pointBlank: string;
  warnings: string[];
  conditions: string;
  date: string;
}

function formatPointBlank(card: Card): string {
  const { rifle, units } = card;
  const { interval } = card.pointBlank;
  if (!card.isZeroReachable) return formatUnreachableZero(rifle, units);
  const rangeText = interval
    ? `PBR ${formatInterval(interval)} ${units.distance.symbol}`
    : NO_POINT_BLANK_TEXT;
  return joinDetails(rangeText, formatVitalZone(rifle, units));
}

export function createPrintContent(card: Card, date: Date): PrintContent {
  const { rifle, units, conditions } = card;
  return {
    rifleName: rifle.name,
    load: formatLoadWithCartridge(card.load, units),
    setup: joinDetails(
      formatMuzzleVelocity(card.muzzleVelocity, units),
      formatZero(rifle, units),
      formatZeroConditions(rifle, units),
      `${formatClickValue(rifle)} clicks`,
    ),
    pointBlank: formatPointBlank(card),
    warnings: listWarnings(card),
    conditions: joinDetails(
      formatConditionsSource(conditions, units),
      conditions.source !== 'standard' && formatWeatherValues(conditions, units),
    ),
    date: formatDate(date),
  };
}

/** Splits `items` into the fewest groups of at most `maxSize`, in order. */
export function splitIntoGroups<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const groupCount = Math.ceil(items.length / maxSize);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(index * maxSize, (index + 1) * maxSize),
  );
}
