import type { StoreApi } from 'zustand/vanilla';

import { buildWidgetPayload } from '../domain/widget/payload';
import type { Services } from '../services';
import { createTaskQueue } from './createTaskQueue';
import type { Snapshot } from './snapshot';

/**
 * Publishes the card now and whenever it or its fallback changes. Returns a function that publishes
 * again. A failure is only logged: it must not block a save, and the next foreground retries.
 */
export function startWidgetPublisher(
  snapshots: StoreApi<Snapshot>,
  { widget, clock, system }: Services,
): () => void {
  const enqueueTask = createTaskQueue();

  function publishWidget(): void {
    enqueueTask(() => {
      const { card, data } = snapshots.getState();
      return widget.publish(buildWidgetPayload(card, data.settings.manualConditions, clock.now()));
    }).catch((error: unknown) => system.logError('Publishing the widget payload failed', error));
  }

  snapshots.subscribe((next, previous) => {
    const hasFallbackChanged =
      next.data.settings.manualConditions !== previous.data.settings.manualConditions;
    if (next.card !== previous.card || hasFallbackChanged) publishWidget();
  });
  publishWidget();
  return publishWidget;
}
