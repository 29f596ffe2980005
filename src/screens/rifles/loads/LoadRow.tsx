import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatGrams,
  formatLoadFigures,
  formatLoadWithCartridge,
  getCartridgeLabel,
} from '../../../domain/loads/formatLoad';
import { isCustomLoad, type Load } from '../../../domain/loads/load';
import { formatValue } from '../../../domain/units/format';
import { UNITS } from '../../../domain/units/units';
import { useUnits } from '../../../state/hooks';
import { Figure } from '../../../ui/Figure';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { colors, fontFamilies, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface LoadRowProps {
  load: Load;
  isSelected: boolean;
  /** For lists that mix cartridges. */
  showsCartridge?: boolean;
  onSelect: (load: Load) => void;
}

export const LoadRow = memo(function LoadRow({
  load,
  isSelected,
  showsCartridge,
  onSelect,
}: LoadRowProps): ReactElement {
  const units = useUnits();
  const figuresText = formatLoadFigures(load, units);
  return (
    <Touchable
      aria-label={`${formatLoadWithCartridge(load, units)}. ${figuresText}`}
      aria-selected={isSelected}
      onPress={() => onSelect(load)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.weight}>
        <Figure size={26}>{formatValue(load.bulletGr, UNITS.grain, 1)}</Figure>
        <Text variant="detail" allowFontScaling={false} style={styles.weightUnit}>
          {units.id === 'm' ? `gr · ${formatGrams(load.bulletGr)}` : 'gr'}
        </Text>
      </View>
      <View style={layout.fill}>
        {showsCartridge && !isCustomLoad(load) && (
          <Text variant="detail" color="textSecondary" style={styles.smallText}>
            {getCartridgeLabel(load)}
          </Text>
        )}
        <Text variant="strong" style={styles.title}>
          {isCustomLoad(load) ? load.label : `${load.maker} ${load.product}`}
        </Text>
        <Text variant="detail" style={styles.smallText}>
          {figuresText}
        </Text>
      </View>
      {isSelected && <Icon name="check" color="textPrimary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  weight: { minWidth: 56 },
  weightUnit: { fontSize: 13, lineHeight: 15 },
  title: { fontFamily: fontFamilies.figureStrong, fontSize: 17, lineHeight: 21 },
  smallText: { fontSize: 15, lineHeight: 20 },
});
