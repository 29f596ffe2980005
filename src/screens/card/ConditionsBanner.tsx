import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Observation } from '../../domain/atmosphere/conditions';
import { formatWeatherValues } from '../../domain/atmosphere/formatConditions';
import { formatClockTime, formatDate } from '../../domain/time';
import { useCommands, useSnapshot, useUnits } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCommandRunner } from '../shared/useCommandRunner';

function KeepObservationButton({ observation }: { observation: Observation }): ReactElement {
  const units = useUnits();
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const hasManualConditions = useSnapshot(({ data }) => data.settings.manualConditions !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const fetchedAt = new Date(observation.fetchedAt);
  const fetchedText = `${formatClockTime(fetchedAt)} on ${formatDate(fetchedAt)}`;
  const replacementText = hasManualConditions ? ', in place of the ones you entered' : '';

  return (
    <>
      <Button
        label="Keep last"
        aria-label="Keep the last values"
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Keep the last values?"
          message={`${formatWeatherValues(observation, units)}, fetched at ${fetchedText}. They become your manual conditions${replacementText}.`}
          onDismiss={() => setIsConfirming(false)}
          action={{
            label: 'Keep them',
            onPress: () => runCommand(commands.keepObservationAsManual()),
          }}
        />
      )}
    </>
  );
}

/** Says that the lookup is on but the card does not use it. */
export function ConditionsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isUnavailable = useSnapshot((snapshot) => snapshot.isLookupUnavailable);
  const isManual = useSnapshot(({ conditions }) => conditions.source === 'manual');
  const expiredObservation = useSnapshot(({ data }) => data.settings.observation);
  if (!isUnavailable) return null;

  return (
    <View style={styles.banner}>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        style={styles.message}
      >
        <Icon name="cloud-off-outline" size={20} color="error" />
        <Text variant="detail" color="error" style={styles.text}>
          {`Conditions unavailable – ${isManual ? 'your manual values' : 'standard atmosphere'}`}
        </Text>
      </Touchable>
      {expiredObservation && <KeepObservationButton observation={expiredObservation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: radii.control,
  },
  message: { ...layout.row, flex: 1, minHeight: TOUCH_TARGET_SIZE - 2, paddingHorizontal: 10 },
  text: { flex: 1, fontSize: 14, lineHeight: 18 },
});
