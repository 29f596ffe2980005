import { createWidget } from 'expo-widgets';

import type { WidgetPayload } from '../domain/widget/payload';
import identity from '../widget/identity.json';
import { buildIosTimeline } from '../widget/iosTimeline';
import { IosWidget } from '../widget/IosWidget';

/** Stores the layout and the timeline in the app group, and reloads the widgets. */
export async function publishIosWidget(payload: WidgetPayload): Promise<void> {
  createWidget(identity.name, IosWidget).updateTimeline(buildIosTimeline(payload));
}
