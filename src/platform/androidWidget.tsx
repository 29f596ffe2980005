import { File, Paths } from 'expo-file-system';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { parseWidgetPayload, selectWidgetCard, type WidgetPayload } from '../domain/widget/payload';
import { AndroidWidget } from '../widget/AndroidWidget';
import identity from '../widget/identity.json';

const getPayloadFile = (): File => new File(Paths.document, 'widget-payload.json');

function renderPayload(payload: WidgetPayload | null, { width, height }: WidgetInfo): ReactElement {
  return (
    <AndroidWidget
      card={payload ? selectWidgetCard(payload, Date.now()) : undefined}
      width={width}
      height={height}
    />
  );
}

export async function publishAndroidWidget(payload: WidgetPayload): Promise<void> {
  getPayloadFile().write(JSON.stringify(payload));
  await requestWidgetUpdate({
    widgetName: identity.name,
    renderWidget: (info) => renderPayload(payload, info),
  });
}

/**
 * Redraws from the stored payload when a widget is added or resized, and every 30 minutes. Android
 * runs the handler without the app, so the entry point calls this at module scope.
 */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const file = getPayloadFile();
    renderWidget(
      renderPayload(file.exists ? parseWidgetPayload(await file.text()) : null, widgetInfo),
    );
  });
}
