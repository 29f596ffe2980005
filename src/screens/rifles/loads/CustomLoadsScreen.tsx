import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { findLoadDeletionError } from '../../../domain/data/updates';
import type { CustomLoad, Load } from '../../../domain/loads/load';
import type { EditorScreenProps } from '../../../routes';
import { useCommands, useSnapshot } from '../../../state/hooks';
import { Button, IconButton } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { EmptyState } from '../../../ui/EmptyState';
import { layout } from '../../../ui/layout';
import { Divider } from '../../../ui/ListRow';
import { StackScreen } from '../../../ui/Screen';
import { colors, spacing } from '../../../ui/tokens';
import { useCommandRunner } from '../../shared/useCommandRunner';
import { useDraftLoad, useRifleEditor } from '../rifleEditorContext';
import { LoadRow } from './LoadRow';

const DRAFT_USES_LOAD_MESSAGE =
  'This load is used by the rifle you are editing. Choose another load there, then delete it.';

function DeleteLoadDialog({
  load,
  onDismiss,
}: {
  load: CustomLoad;
  onDismiss: () => void;
}): ReactElement {
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const isUsedByDraft = useDraftLoad() === load;
  const storedRifleError = useSnapshot(({ data }) => findLoadDeletionError(data, load.id));
  const error = storedRifleError ?? (isUsedByDraft ? DRAFT_USES_LOAD_MESSAGE : null);
  if (error)
    return (
      <Dialog title="This load is in use" message={error} dismissLabel="OK" onDismiss={onDismiss} />
    );

  function deleteLoad(): void {
    onDismiss();
    void runCommand(commands.deleteCustomLoad(load.id));
  }
  return (
    <Dialog
      title={`Delete “${load.label}”?`}
      message="This cannot be undone."
      onDismiss={onDismiss}
      action={{ label: 'Delete', variant: 'danger', onPress: deleteLoad }}
    />
  );
}

export function CustomLoadsScreen({ navigation }: EditorScreenProps<'CustomLoads'>): ReactElement {
  const customLoads = useSnapshot(({ data }) => data.customLoads);
  const { selectLoad } = useRifleEditor();
  const draftLoad = useDraftLoad();
  const [loadToDelete, setLoadToDelete] = useState<CustomLoad | null>(null);

  function handleSelect(load: Load): void {
    selectLoad(load);
    navigation.popTo('RifleForm');
  }

  return (
    <StackScreen
      title="My loads"
      footer={
        <Button
          icon="plus"
          label="Add a load"
          onPress={() => navigation.navigate('CustomLoadForm', {})}
        />
      }
    >
      {customLoads.length === 0 ? (
        <EmptyState
          icon="pencil-outline"
          title="No loads of your own"
          message="Add a handload, or a box that is not in the library."
        />
      ) : (
        <FlatList
          data={customLoads}
          ItemSeparatorComponent={Divider}
          windowSize={5}
          style={layout.fill}
          renderItem={({ item }) => (
            <View style={[styles.row, item === draftLoad && styles.selected]}>
              <LoadRow load={item} isSelected={item === draftLoad} onSelect={handleSelect} />
              <IconButton
                icon="pencil-outline"
                label={`Edit ${item.label}`}
                onPress={() => navigation.navigate('CustomLoadForm', { loadId: item.id })}
              />
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${item.label}`}
                onPress={() => setLoadToDelete(item)}
              />
            </View>
          )}
        />
      )}
      {loadToDelete && (
        <DeleteLoadDialog load={loadToDelete} onDismiss={() => setLoadToDelete(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.xs },
  selected: { backgroundColor: colors.surfaceRaised },
});
