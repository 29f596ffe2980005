import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DistanceUnit } from '../../domain/units/units';
import { useCommands, useUnits } from '../../state/hooks';
import { ListGroup, ListRow } from '../../ui/ListRow';
import { ScreenContent, TabScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { useCalibration } from '../shared/useCalibration';
import { useCommandRunner } from '../shared/useCommandRunner';
import { ConditionsSection } from './ConditionsSection';

const UNIT_OPTIONS: Option<DistanceUnit>[] = [
  { value: 'yd', label: 'Yards' },
  { value: 'm', label: 'Metres' },
];

function CalibrationRow(): ReactElement {
  const navigation = useNavigation();
  const { calibration, hasScreenChanged } = useCalibration();
  const missingText = hasScreenChanged ? 'Your display size changed' : 'Not calibrated';
  return (
    <ListRow
      icon="ruler"
      title="Calibrate the ruler"
      subtitle={calibration ? 'Calibrated' : missingText}
      onPress={() => navigation.navigate('Calibrate')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const commands = useCommands();
  const runCommand = useCommandRunner();
  return (
    <TabScreen title="Settings">
      <ScreenContent>
        <Section title="Distance">
          <SegmentedControl
            label="Distance unit"
            options={UNIT_OPTIONS}
            value={units.id}
            onChange={(distanceUnit) => runCommand(commands.updateSettings({ distanceUnit }))}
          />
        </Section>
        <ConditionsSection />
        <Section title="This phone">
          <ListGroup>
            <CalibrationRow />
            <ListRow
              icon="widgets-outline"
              title="Add the widget"
              onPress={() => navigation.navigate('WidgetHelp')}
            />
            <ListRow
              icon="content-save-outline"
              title="Back up and restore"
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              icon="information-outline"
              title="About the physics"
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </Section>
      </ScreenContent>
    </TabScreen>
  );
}
