import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { colors, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A chevron by default. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  style,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
      </View>
      {accessory === undefined ? <Icon name="chevron-right" color="textMuted" /> : accessory}
    </Touchable>
  );
}

type CheckedRowProps = Omit<ListRowProps, 'accessory'> & { isChecked: boolean };

/** Draws its own switch, because the platforms' switches have a white thumb. */
export function SwitchRow({ isChecked, ...props }: CheckedRowProps): ReactElement {
  const accessory = (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isChecked} accessory={accessory} {...props} />;
}

const CHOICE_ICONS = {
  radio: ['circle-outline', 'check-circle'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

export function ChoiceRow({
  isChecked,
  role = 'radio',
  ...props
}: CheckedRowProps & { role?: keyof typeof CHOICE_ICONS }): ReactElement {
  const accessory = (
    <Icon
      name={CHOICE_ICONS[role][isChecked ? 1 : 0]}
      color={isChecked ? 'textPrimary' : 'textMuted'}
    />
  );
  return <ListRow role={role} aria-checked={isChecked} accessory={accessory} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A panel with a divider between its children. */
export function ListGroup({ children, style }: ViewProps): ReactElement {
  return (
    <View style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  group: { ...layout.panel, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.outline },
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.textMuted,
    padding: 2,
  },
  checkedTrack: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.textMuted },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.background },
});
