import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import {
  formatLoadName,
  formatLoadWithCartridge,
  formatMuzzleVelocity,
} from '../../domain/loads/formatLoad';
import { getLoad } from '../../domain/loads/library';
import { joinDetails, preventLineBreaks } from '../../domain/units/format';
import { useCommands, useSnapshot } from '../../state/hooks';
import { Button, IconButton } from '../../ui/Button';
import { OptionDialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { layout, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, fontFamilies, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAddRifle } from '../shared/useAddRifle';
import { useCommandRunner } from '../shared/useCommandRunner';

/** A longer name is set smaller, on two lines. */
const MAX_LARGE_NAME_LENGTH = 14;

function RiflePicker({ card, onDismiss }: { card: Card; onDismiss: () => void }): ReactElement {
  const { rifles, customLoads } = useSnapshot((snapshot) => snapshot.data);
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const addRifle = useAddRifle();
  const options = rifles.map(({ id, name, loadRef }) => ({
    value: id,
    title: name,
    subtitle: formatLoadWithCartridge(getLoad(loadRef, customLoads), card.units),
  }));

  function handleAdd(): void {
    onDismiss();
    addRifle();
  }

  return (
    <OptionDialog
      title="Switch rifle"
      options={options}
      value={card.rifle.id}
      onSelect={(id) => runCommand(commands.setActiveRifle(id))}
      onDismiss={onDismiss}
      action={{ label: 'Add a rifle', variant: 'secondary', icon: 'plus', onPress: handleAdd }}
    />
  );
}

export function CardHeader({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { rifle, load, units } = card;
  const velocityText = preventLineBreaks(formatMuzzleVelocity(card.muzzleVelocity, units));
  const loadTextStyle = useIsShortScreen() ? styles.compactLoadText : styles.loadText;

  return (
    <View style={styles.header}>
      <View style={layout.spreadRow}>
        <Touchable
          aria-label={`${rifle.name}. Switch rifle`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.chip}
        >
          <Text
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={[layout.shrink, rifle.name.length > MAX_LARGE_NAME_LENGTH && styles.longName]}
          >
            {rifle.name}
          </Text>
          <Icon name="chevron-down" color="textPrimary" />
        </Touchable>
        <View style={styles.actions}>
          <Button
            icon="crosshairs-gps"
            label="Shot"
            isCompact
            onPress={() => navigation.navigate('Shot', {})}
          />
          <IconButton
            icon="printer-outline"
            label="Print"
            onPress={() => navigation.navigate('Print')}
          />
        </View>
      </View>
      <Text variant="detail" color="textSecondary" style={loadTextStyle}>
        {joinDetails(formatLoadName(load, units), velocityText)}
      </Text>
      {isPickerOpen && <RiflePicker card={card} onDismiss={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  chip: {
    ...layout.row,
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  longName: { fontFamily: fontFamilies.figureStrong, fontSize: 15, lineHeight: 18 },
  // The negative margin aligns the icon, not its touch target, with the screen's gutter.
  actions: { flexDirection: 'row', marginRight: -10 },
  loadText: { fontSize: 14, lineHeight: 18 },
  compactLoadText: { fontSize: 13, lineHeight: 16 },
});
