import { formatFixed, formatQuantity, formatValue, NO_VALUE } from '../units/format';
import type { UnitSystem } from '../units/units';
import { CARD_WIND_MPH, type Card, type CardRow } from './buildCard';
import {
  describeCorrection,
  formatCorrection,
  formatLength,
  formatPath,
  type CorrectionFigures,
  type DirectedFigure,
  type LengthStyle,
} from './formatCorrection';
import type { Impact } from './impact';

export const OUT_OF_REACH_TEXT = 'Out of reach';

export type RowTag = 'REFERENCE' | 'TRANSONIC';

export interface RowText {
  range: string;
  path: string;
  elevation: CorrectionFigures;
  wind: string;
  windDial: string;
  velocity: string;
  energy: string;
  tags: RowTag[];
}

const NO_FIGURE: DirectedFigure = { text: NO_VALUE, direction: null };
const NO_CORRECTION: CorrectionFigures = {
  clicks: NO_FIGURE,
  dial: NO_FIGURE,
  holdover: NO_FIGURE,
};

export function listTags(isReference: boolean, impact: Impact | undefined): RowTag[] {
  const tags: RowTag[] = isReference ? ['REFERENCE'] : [];
  return impact?.isTransonic ? [...tags, 'TRANSONIC'] : tags;
}

/** "below your minimum velocity and energy", or null where the minimums are met. */
export function describeUnmetMinimums({
  isBelowMinVelocity,
  isBelowMinEnergy,
}: Impact): string | null {
  const quantities = [isBelowMinVelocity && 'velocity', isBelowMinEnergy && 'energy'].filter(
    Boolean,
  );
  return quantities.length > 0 ? `below your minimum ${quantities.join(' and ')}` : null;
}

/** "10 mph", "4.5 m/s". */
export function formatCardWind(units: UnitSystem): string {
  return formatQuantity(CARD_WIND_MPH, units.windSpeed, 1);
}

export function formatRow(row: CardRow, card: Card, style: LengthStyle = 'normal'): RowText {
  const { solution } = row;
  const { units } = card;
  const windDialUnits = solution?.windDialUnits ?? null;
  return {
    range: String(row.range),
    path: solution ? formatPath(solution.pathIn, units, style) : NO_VALUE,
    elevation: solution?.elevation
      ? formatCorrection(solution.elevation, 'elevation', card, style)
      : NO_CORRECTION,
    wind: solution ? formatLength(solution.windIn, units, style) : NO_VALUE,
    windDial: windDialUnits === null ? NO_VALUE : formatFixed(windDialUnits, 1),
    velocity: solution ? formatValue(solution.impact.velocityFps, units.velocity) : NO_VALUE,
    energy: solution ? formatValue(solution.impact.energyFtLb, units.energy) : NO_VALUE,
    tags: listTags(row.isReference, solution?.impact),
  };
}

/** The row as one sentence, for screen readers. */
export function describeRow(row: CardRow, card: Card): string {
  const { rifle, units } = card;
  const { solution } = row;
  const rangeText = `${row.range} ${units.distance.spokenName}`;
  if (!solution) return `${rangeText}: out of reach.`;

  const text = formatRow(row, card);
  const lengthName = units.length.spokenName;
  const pathMagnitude = formatLength(solution.pathIn, units);
  const pathSide = Number(pathMagnitude) === 0 ? '' : solution.pathIn > 0 ? ' high' : ' low';
  const windDialText = solution.elevation ? `, ${text.windDial} ${rifle.dialUnit}` : '';
  const parts = [
    `path ${pathMagnitude} ${lengthName}${pathSide}`,
    solution.elevation && describeCorrection(text.elevation, card),
    `wind drift ${text.wind} ${lengthName}${windDialText}`,
    `${text.velocity} ${units.velocity.spokenName}`,
    `${text.energy} ${units.energy.spokenName}`,
    describeUnmetMinimums(solution.impact),
    row.isPointBlank && 'within point-blank range',
    ...text.tags.map((tag) => tag.toLowerCase()),
  ];
  return `${rangeText}: ${parts.filter(Boolean).join('; ')}.`;
}
