import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { selectWidgetCard } from '../src/domain/widget/payload';
import { AndroidWidget } from '../src/widget/AndroidWidget';
import { buildIosTimeline } from '../src/widget/iosTimeline';
import { IosWidget } from '../src/widget/IosWidget';
import { WIDGET_RUNTIME_PATH } from './buildWidgetRuntime';

const iosRuntime = createContext({});
runInContext(readFileSync(WIDGET_RUNTIME_PATH, 'utf8'), iosRuntime);
// Babel has replaced the function with its source text.
runInContext(`globalThis.__expoWidgetLayout = (${IosWidget})`, iosRuntime);

export function renderIosProps(props, widgetFamily) {
  return iosRuntime.__expoWidgetRender(props, { widgetFamily });
}

/** Renders the timeline entry that WidgetKit shows at `timeMs`. */
export function renderIosWidget(payload, widgetFamily, timeMs = payload.computedAtMs) {
  const { props } = buildIosTimeline(payload).findLast(({ date }) => date.getTime() <= timeMs);
  return renderIosProps(props, widgetFamily);
}

export function renderAndroidWidget(payload, size, timeMs = payload.computedAtMs) {
  return buildWidgetTree(<AndroidWidget card={selectWidgetCard(payload, timeMs)} {...size} />);
}

/** Every text of either platform's tree, in reading order. */
export function listTexts(node) {
  if (!node) return [];
  const children = [node.children ?? node.props.children ?? []].flat(Infinity);
  return [node.props.text, ...children.flatMap(listTexts)].filter(Boolean);
}
