import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLoadWithCartridge, formatMuzzleVelocity } from '../../domain/loads/formatLoad';
import { resolveMuzzleVelocity, type Load } from '../../domain/loads/load';
import { formatClickValue, formatTwist, formatZero } from '../../domain/rifles/formatRifle';
import type { Rifle } from '../../domain/rifles/rifle';
import { joinDetails } from '../../domain/units/format';
import { useCommands, useUnits } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Divider, ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAddRifle } from '../shared/useAddRifle';
import { useCommandRunner } from '../shared/useCommandRunner';

interface RifleListItemProps {
  rifle: Rifle;
  load: Load;
  onDelete: (rifle: Rifle) => void;
}

export const RifleListItem = memo(function RifleListItem({
  rifle,
  load,
  onDelete,
}: RifleListItemProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const addRifle = useAddRifle();
  const { id, name, isActive } = rifle;
  const loadText = formatLoadWithCartridge(load, units);
  const setupText = joinDetails(
    formatZero(rifle, units),
    formatClickValue(rifle),
    formatTwist(rifle, units),
  );

  return (
    <View style={[layout.panel, isActive && styles.active]}>
      <Touchable
        aria-label={`Edit ${name}. ${loadText}. ${setupText}`}
        onPress={() => navigation.navigate('RifleEditor', { rifleId: id })}
        style={styles.summary}
      >
        <View style={layout.spreadRow}>
          <Text variant="title" style={layout.fill}>
            {name}
          </Text>
          <Icon name="chevron-right" color="textMuted" />
        </View>
        <Text variant="detail" color="textSecondary">
          {loadText}
        </Text>
        <Text variant="detail">{setupText}</Text>
      </Touchable>
      <View style={styles.actions}>
        <Touchable
          role="radio"
          aria-checked={isActive}
          aria-label={isActive ? `Active: ${name}` : `Set active: ${name}`}
          onPress={() => runCommand(commands.setActiveRifle(id))}
          style={styles.activeToggle}
        >
          <Icon
            name={isActive ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isActive ? 'textPrimary' : 'textSecondary'}
          />
          <Text
            variant="strong"
            color={isActive ? 'textPrimary' : 'textSecondary'}
            style={layout.shrink}
          >
            {isActive ? 'Active' : 'Set active'}
          </Text>
        </Touchable>
        <IconButton
          icon="content-duplicate"
          label={`Duplicate ${name}`}
          onPress={() => addRifle(id)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${name}`}
          onPress={() => onDelete(rifle)}
        />
      </View>
      {isActive && (
        <>
          <Divider />
          <ListRow
            icon="speedometer"
            title="True the velocity"
            subtitle={`Now ${formatMuzzleVelocity(resolveMuzzleVelocity(load, rifle.measuredMvFps), units)}`}
            onPress={() => navigation.navigate('Truing')}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  active: { borderColor: colors.textPrimary },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: 2 },
  actions: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  activeToggle: { ...layout.row, flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
