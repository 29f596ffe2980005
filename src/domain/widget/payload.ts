import {
  getExpiryTimeMs,
  resolveOfflineConditions,
  type ManualConditions,
} from '../atmosphere/conditions';
import { formatConditionsSource } from '../atmosphere/formatConditions';
import { buildCard, type Card } from '../card/buildCard';
import { formatCorrectionText, formatWithArrow, getCorrectionUnit } from '../card/formatCorrection';
import { formatRow } from '../card/formatRow';
import { formatInterval } from '../card/formatSummary';
import { formatLoadName } from '../loads/formatLoad';
import { parseJson } from '../parseJson';
import { formatClickValue } from '../rifles/formatRifle';
import { joinDetails } from '../units/format';

export const WIDGET_PAYLOAD_VERSION = 1;
const WIDGET_ROW_COUNT = 6;

export const WIDGET_EMPTY_TEXT = { title: 'No rifle set', message: 'Open Range Card to add one' };

export interface WidgetRow {
  /** Ends in an asterisk on a reference row. */
  range: string;
  path: string;
  /** The rifle's own way of correcting, with its direction: "▲14", "14.1 high". */
  correction: string;
  /** For two-column layouts, where a hold has an arrow in place of its word. */
  shortCorrection: string;
}

export interface WidgetCard {
  rifleId: string;
  rifleName: string;
  /** "0–261", or "none". */
  pointBlank: string;
  /** Empty where there is no point-blank range. */
  pointBlankUnit: string;
  headings: WidgetRow;
  rows: WidgetRow[];
  loadText: string;
  conditionsText: string;
}

/**
 * Preformatted text, because a widget runs none of the app's code. An absent value is omitted, never
 * null: iOS stores the payload as a property list, which has no null.
 */
export interface WidgetPayload {
  version: typeof WIDGET_PAYLOAD_VERSION;
  computedAtMs: number;
  /** Absent without a rifle. */
  card?: WidgetCard;
  /** Replaces `card` when its local conditions expire. */
  fallback?: { startTimeMs: number; card: WidgetCard };
}

export function formatWidgetCard(card: Card): WidgetCard {
  const { rifle, units } = card;
  const { interval } = card.pointBlank;
  const rows = card.rows.slice(0, WIDGET_ROW_COUNT);
  const correctionUnit = getCorrectionUnit(rifle.correctionMode, card);
  const correctionHeading =
    rifle.correctionMode === 'holdover' ? `hold ${correctionUnit}` : correctionUnit;
  const hasReferenceRow = rows.some((row) => row.isReference);
  return {
    rifleId: rifle.id,
    rifleName: rifle.name,
    pointBlank: interval ? formatInterval(interval) : 'none',
    pointBlankUnit: interval ? units.distance.symbol : '',
    headings: {
      range: units.distance.symbol + (hasReferenceRow ? ' *ref' : ''),
      path: units.length.symbol,
      correction: correctionHeading,
      shortCorrection: correctionHeading,
    },
    rows: rows.map((row) => {
      const text = formatRow(row, card, 'compact');
      return {
        range: text.range + (row.isReference ? '*' : ''),
        path: text.path,
        correction: formatCorrectionText(text.elevation, rifle.correctionMode),
        shortCorrection: formatWithArrow(text.elevation[rifle.correctionMode]),
      };
    }),
    loadText: formatLoadName(card.load, units),
    conditionsText: joinDetails(
      formatConditionsSource(card.conditions, units),
      `${formatClickValue(rifle)} clicks`,
    ),
  };
}

export function buildWidgetPayload(
  card: Card | null,
  manualConditions: ManualConditions | null,
  nowMs: number,
): WidgetPayload {
  const payload: WidgetPayload = { version: WIDGET_PAYLOAD_VERSION, computedAtMs: nowMs };
  if (card) payload.card = formatWidgetCard(card);
  if (card?.conditions.source === 'local') {
    const { rifle, load, units } = card;
    const conditions = resolveOfflineConditions(manualConditions);
    payload.fallback = {
      startTimeMs: getExpiryTimeMs(card.conditions),
      card: formatWidgetCard(buildCard({ rifle, load, units, conditions })),
    };
  }
  return payload;
}

/** Reads a payload that the app stored as JSON. Null if it is damaged or of another version. */
export function parseWidgetPayload(text: string): WidgetPayload | null {
  const payload = parseJson(text) as WidgetPayload | undefined;
  return payload?.version === WIDGET_PAYLOAD_VERSION ? payload : null;
}

/** The card to show at `nowMs`. A time before the payload's means that the clock has changed. */
export function selectWidgetCard(payload: WidgetPayload, nowMs: number): WidgetCard | undefined {
  const { card, fallback, computedAtMs } = payload;
  return fallback && (nowMs >= fallback.startTimeMs || nowMs < computedAtMs) ? fallback.card : card;
}

/** The two columns of a short widget, with the short form of each correction. */
export function splitWidgetRows(rows: readonly WidgetRow[]): WidgetRow[][] {
  const columnLength = WIDGET_ROW_COUNT / 2;
  const shortRows = rows.map((row) => ({ ...row, correction: row.shortCorrection }));
  return [shortRows.slice(0, columnLength), shortRows.slice(columnLength)].filter(
    (column) => column.length > 0,
  );
}
