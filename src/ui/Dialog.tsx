import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { Button, type ButtonProps } from './Button';
import { layout } from './layout';
import { ChoiceRow, Divider } from './ListRow';
import { Text } from './Text';
import { spacing } from './tokens';

interface DialogProps {
  title: string;
  /** Called by the dismiss button, the backdrop and Android's back button. */
  onDismiss: () => void;
  dismissLabel?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Visible while mounted. */
function DialogFrame({
  title,
  onDismiss,
  dismissLabel = 'Cancel',
  action,
  children,
}: DialogProps): ReactElement {
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          <Button label={dismissLabel} onPress={onDismiss} isCompact style={styles.action} />
          {action && <Button variant="primary" isCompact style={styles.action} {...action} />}
        </View>
      </PaperDialog>
    </Portal>
  );
}

export function Dialog({
  message,
  children,
  ...props
}: DialogProps & { message?: string }): ReactElement {
  return (
    <DialogFrame {...props}>
      <ScrollView contentContainerStyle={styles.content}>
        {message ? <Text>{message}</Text> : null}
        {children}
      </ScrollView>
    </DialogFrame>
  );
}

interface DialogOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface OptionDialogProps<Value> extends Omit<DialogProps, 'children'> {
  options: readonly DialogOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A list of options that dismisses itself on a selection. */
export function OptionDialog<Value extends string | null>({
  options,
  value,
  onSelect,
  ...props
}: OptionDialogProps<Value>): ReactElement {
  return (
    <DialogFrame {...props}>
      <FlatList
        data={options}
        keyExtractor={(option) => option.value ?? ''}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.title}
            subtitle={item.subtitle}
            isChecked={item.value === value}
            onPress={() => {
              props.onDismiss();
              onSelect(item.value);
            }}
          />
        )}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { ...layout.panel, marginHorizontal: spacing.lg, marginVertical: 0, maxHeight: '90%' },
  // Paper gives a dialog's first child a top margin unless it sets its own.
  title: { marginTop: spacing.lg, marginBottom: spacing.sm, marginHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg },
  action: { flexGrow: 1, minWidth: '45%' },
});
