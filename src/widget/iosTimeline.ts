import { WIDGET_EMPTY_TEXT, type WidgetCard, type WidgetPayload } from '../domain/widget/payload';
import { colors } from '../ui/tokens';
import identity from './identity.json';
import type { IosWidgetProps } from './IosWidget';

export interface TimelineEntry {
  date: Date;
  props: IosWidgetProps;
}

function createEntry(timeMs: number, card: WidgetCard | undefined): TimelineEntry {
  const { background, textPrimary, textMuted } = colors;
  return {
    date: new Date(timeMs),
    props: {
      url: identity.url,
      colors: { background, textPrimary, textMuted },
      emptyText: WIDGET_EMPTY_TEXT,
      ...(card && { card }),
    },
  };
}

/** The card now, then the fallback from the moment that the local conditions expire. */
export function buildIosTimeline({ computedAtMs, card, fallback }: WidgetPayload): TimelineEntry[] {
  const entries = [createEntry(computedAtMs, card)];
  return fallback ? [...entries, createEntry(fallback.startTimeMs, fallback.card)] : entries;
}
