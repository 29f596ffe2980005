import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetCard, WidgetRow } from '../domain/widget/payload';

/** Every field is absent in WidgetKit's placeholder. */
export interface IosWidgetProps {
  url?: string;
  colors?: { background: string; textPrimary: string; textMuted: string };
  emptyText?: { title: string; message: string };
  card?: WidgetCard;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * arguments, its own locals and un-aliased names from @expo/ui, which is why its helpers are nested.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const card = props.card;
  const colors = props.colors ?? {
    background: 'black',
    textPrimary: 'orange',
    textMuted: 'orange',
  };
  const emptyText = props.emptyText ?? {
    title: 'Range Card',
    message: 'Open the app to set it up',
  };
  const family = environment.widgetFamily;
  const isLockScreen = family === 'accessoryRectangular' || family === 'accessoryInline';
  const isLarge = family === 'systemLarge';
  // The lock screen is monochrome and maps luminance to opacity, so amber would look faint there.
  const primaryColor = isLockScreen ? 'white' : colors.textPrimary;
  const mutedColor = isLockScreen ? 'white' : colors.textMuted;
  const rootModifiers = [
    containerBackground(isLockScreen ? 'clear' : colors.background, 'widget'),
    widgetURL(props.url ?? ''),
  ];

  // Points.
  const lockScreenSizes = {
    name: 12,
    pointBlank: 12,
    caption: 8,
    figure: 11,
    rangeWidth: 23,
    gap: 0,
    columnGap: 5,
  };
  const mediumSizes = {
    name: 15,
    pointBlank: 22,
    caption: 11,
    figure: 16,
    rangeWidth: 40,
    gap: 2,
    columnGap: 20,
  };
  const largeSizes = {
    name: 17,
    pointBlank: 30,
    caption: 12,
    figure: 25,
    rangeWidth: 72,
    gap: 3,
    columnGap: 0,
  };
  const homeScreenSizes = isLarge ? largeSizes : mediumSizes;
  const sizes = isLockScreen ? lockScreenSizes : homeScreenSizes;
  // Wider than any widget, so that a frame takes its share of the row.
  const maxWidth = 1000;

  function getTextModifiers(size: number, isStrong: boolean): ReturnType<typeof font>[] {
    return [
      font({ size: size, weight: isStrong ? 'bold' : 'medium' }),
      monospacedDigit(),
      foregroundStyle(isStrong ? primaryColor : mutedColor),
      lineLimit(1),
    ];
  }

  function renderRow(row: WidgetRow, isHeading: boolean): ReactElement {
    const size = isHeading ? sizes.caption : sizes.figure;
    // A figure shrinks to fit; it is never truncated.
    const getCellModifiers = (
      isStrong: boolean,
      cellFrame: ReturnType<typeof frame>,
    ): ReturnType<typeof font>[] =>
      getTextModifiers(size, isStrong && !isHeading).concat([minimumScaleFactor(0.5), cellFrame]);
    const trailingFrame = frame({ maxWidth: maxWidth, alignment: 'trailing' });
    // The large widget leaves its extra width to a hold's word.
    const pathFrame = isLarge ? frame({ width: 84, alignment: 'trailing' }) : trailingFrame;
    return (
      <HStack key={row.range} spacing={isLockScreen ? 2 : 4}>
        <Text
          modifiers={getCellModifiers(
            true,
            frame({ width: sizes.rangeWidth, alignment: 'leading' }),
          )}
        >
          {row.range}
        </Text>
        <Text modifiers={getCellModifiers(false, pathFrame)}>{row.path}</Text>
        <Text modifiers={getCellModifiers(true, trailingFrame)}>
          {isLarge ? row.correction : row.shortCorrection}
        </Text>
      </HStack>
    );
  }

  if (family === 'accessoryInline') {
    // The figure leads, because the system truncates the end of the line.
    const inlineText = card
      ? `PBR ${`${card.pointBlank} ${card.pointBlankUnit}`.trim()} · ${card.rifleName}`
      : emptyText.title;
    return <Text modifiers={rootModifiers}>{inlineText}</Text>;
  }

  if (!card) {
    return (
      <VStack alignment="leading" spacing={2} modifiers={rootModifiers}>
        <Text modifiers={getTextModifiers(isLockScreen ? 15 : 20, true)}>{emptyText.title}</Text>
        <Text modifiers={getTextModifiers(isLockScreen ? 11 : 15, false)}>{emptyText.message}</Text>
      </VStack>
    );
  }

  const columns = isLarge ? [card.rows] : [card.rows.slice(0, 3), card.rows.slice(3)];
  const footerLines = isLarge ? [card.loadText, card.conditionsText] : [];
  return (
    <VStack alignment="leading" spacing={sizes.gap} modifiers={rootModifiers}>
      <HStack alignment="firstTextBaseline" spacing={3}>
        <Text modifiers={getTextModifiers(sizes.name, true)}>{card.rifleName}</Text>
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={3} modifiers={[layoutPriority(1)]}>
          <Text modifiers={getTextModifiers(sizes.caption, false)}>PBR</Text>
          <Text modifiers={getTextModifiers(sizes.pointBlank, true)}>{card.pointBlank}</Text>
          <Text modifiers={getTextModifiers(sizes.caption, false)}>{card.pointBlankUnit}</Text>
        </HStack>
      </HStack>
      <HStack alignment="top" spacing={sizes.columnGap}>
        {columns
          .filter((rows) => rows.length > 0)
          .map((rows, index) => (
            <VStack key={index} spacing={sizes.gap}>
              {renderRow(card.headings, true)}
              {rows.map((row) => renderRow(row, false))}
            </VStack>
          ))}
      </HStack>
      <Spacer minLength={0} />
      {footerLines.map((line) => (
        <Text key={line} modifiers={getTextModifiers(sizes.caption, false)}>
          {line}
        </Text>
      ))}
    </VStack>
  );
}
