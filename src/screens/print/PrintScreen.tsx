import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildPrintDocument, type Paper, type PrintFormat } from '../../domain/print/document';
import { formatCount, joinDetails } from '../../domain/units/format';
import { useServices, useSnapshot } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ScreenContent, StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useActiveCard } from '../shared/useActiveCard';
import { useDeviceAction } from '../shared/useDeviceAction';
import { FormatOption } from './FormatOption';

const PAPER_OPTIONS: Option<Paper>[] = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
];

const FAILURE_MESSAGES = {
  print: 'The card could not be printed. Try again, or share it as a PDF.',
  sharePdf: 'The PDF could not be shared. Check that the phone has free storage, then try again.',
};
type PrintAction = keyof typeof FAILURE_MESSAGES;

export function PrintScreen(): ReactElement {
  const card = useActiveCard();
  const { printer, clock } = useServices();
  const conditionsLabel = useSnapshot((snapshot) => snapshot.conditionsLabel);
  const isMetric = card.units.id === 'm';
  const [format, setFormat] = useState<PrintFormat>('stockCard');
  const [paper, setPaper] = useState<Paper>(isMetric ? 'a4' : 'letter');
  const { pendingName, error, runAction } = useDeviceAction<PrintAction>();

  const sendDocument = (action: PrintAction): Promise<void> =>
    runAction(action, FAILURE_MESSAGES[action], async () => {
      const fontBase64 = await printer.loadFontBase64();
      await printer[action](
        buildPrintDocument(card, { format, paper, date: new Date(clock.now()), fontBase64 }),
      );
    });

  const footer = (
    <>
      {error && <Notice message={error} />}
      <View style={layout.row}>
        <Button
          icon="export-variant"
          label="Share PDF"
          isBusy={pendingName === 'sharePdf'}
          onPress={() => sendDocument('sharePdf')}
          style={layout.fill}
        />
        <Button
          variant="primary"
          icon="printer-outline"
          label="Print"
          isBusy={pendingName === 'print'}
          onPress={() => sendDocument('print')}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <StackScreen title="Paper card" footer={footer}>
      <ScreenContent>
        <Text>
          {joinDetails(card.rifle.name, formatCount(card.rows.length, 'row'), conditionsLabel)}
        </Text>
        <Section title="Format">
          <FormatOption
            format="stockCard"
            title="Stock card"
            description={`${isMetric ? '5.1 × 7.6 cm' : '2 × 3 in'}, to cut out and tape to the stock`}
            isSelected={format === 'stockCard'}
            onSelect={setFormat}
          />
          <FormatOption
            format="fullPage"
            title="Full page"
            description="Every column, with room for the dials you confirm"
            isSelected={format === 'fullPage'}
            onSelect={setFormat}
          />
        </Section>
        <Section title="Paper">
          <SegmentedControl
            label="Paper size"
            options={PAPER_OPTIONS}
            value={paper}
            onChange={setPaper}
          />
          <Text variant="caption">Print at 100%, not “fit to page”, for true size.</Text>
        </Section>
      </ScreenContent>
    </StackScreen>
  );
}
