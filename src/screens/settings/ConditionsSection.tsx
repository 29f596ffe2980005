import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { resolveOfflineConditions } from '../../domain/atmosphere/conditions';
import { formatAltitudeAndTemperature } from '../../domain/atmosphere/formatConditions';
import { joinDetails } from '../../domain/units/format';
import { useAppStore, useCommands, useServices, useSnapshot, useUnits } from '../../state/hooks';
import type { LookupFailure } from '../../state/snapshot';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { ListGroup, ListRow, SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConditionsSummary } from '../shared/ConditionsSummary';
import { useCommandRunner } from '../shared/useCommandRunner';

const FAILURE_MESSAGES: Record<LookupFailure, string> = {
  permissionDenied:
    'The lookup was turned off, because Range Card may not use your location. Allow it in the phone’s settings, then turn the lookup on.',
  locationServiceOff: 'Location is switched off on this phone. Switch it on, then refresh.',
  noPosition: 'The phone could not find your position. Move to open sky, then refresh.',
  noNetwork: 'There is no connection. Refresh when you have a signal.',
  timeout: 'The weather service did not answer in time. Refresh when you have a better signal.',
  requestRejected: 'The weather service refused the request. Enter the conditions yourself.',
  rateLimited: 'The weather service has had too many requests. Try again in a few minutes.',
  serviceUnavailable: 'The weather service is down. Try again later.',
  invalidResponse: 'The weather service sent values that cannot be used. Try again later.',
  storageFailed: 'The values could not be saved. Check that the phone has free storage.',
};

function LookupFailureNotice({ failure }: { failure: LookupFailure }): ReactElement {
  const { system } = useServices();
  return (
    <View style={layout.paddedPanel}>
      <Notice message={FAILURE_MESSAGES[failure]}>
        {failure === 'permissionDenied' && (
          <Button label="Open phone settings" isCompact onPress={system.openAppSettings} />
        )}
      </Notice>
    </View>
  );
}

function RefreshRow(): ReactElement {
  const store = useAppStore();
  const { isInProgress, isStale, failure } = useSnapshot((snapshot) => snapshot.lookup);
  if (isInProgress) {
    return (
      <ListRow
        icon="refresh"
        title="Looking up…"
        aria-busy
        accessory={<ActivityIndicator size={20} />}
      />
    );
  }
  const subtitle = isStale && !failure ? 'These values are over 30 minutes old' : undefined;
  return (
    <ListRow
      icon="refresh"
      title="Refresh"
      subtitle={subtitle}
      accessory={null}
      onPress={store.refreshWeather}
    />
  );
}

export function ConditionsSection(): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const { isLookupEnabled, manualConditions } = useSnapshot(({ data }) => data.settings);
  const { failure, isInProgress } = useSnapshot((snapshot) => snapshot.lookup);
  const source = useSnapshot(({ conditions }) => conditions.source);
  const manualText = manualConditions
    ? joinDetails(
        formatAltitudeAndTemperature(resolveOfflineConditions(manualConditions), units),
        source === 'local' && 'not in use',
      )
    : 'Not set';

  return (
    <Section title="Conditions in use">
      <ListGroup>
        <ConditionsSummary />
        <SwitchRow
          icon="weather-partly-cloudy"
          title="Local conditions"
          subtitle="Sends your rough position"
          isChecked={isLookupEnabled}
          onPress={() => runCommand(commands.updateSettings({ isLookupEnabled: !isLookupEnabled }))}
        />
        {failure && !isInProgress && <LookupFailureNotice failure={failure} />}
        {isLookupEnabled && <RefreshRow />}
        <ListRow
          icon="thermometer"
          title="Enter conditions myself"
          subtitle={manualText}
          onPress={() => navigation.navigate('ManualConditions')}
        />
        {manualConditions && (
          <ListRow
            icon="restore"
            title={source === 'manual' ? 'Back to standard' : 'Clear my conditions'}
            accessory={null}
            onPress={() => runCommand(commands.updateSettings({ manualConditions: null }))}
          />
        )}
      </ListGroup>
      <Text variant="caption">
        The lookup sends Open-Meteo your position, rounded to about 1 km. Like any website it also
        sees your IP address. With it off, the app sends nothing.
      </Text>
    </Section>
  );
}
