import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getLoad } from '../../domain/loads/library';
import type { Rifle } from '../../domain/rifles/rifle';
import { useCommands, useSnapshot } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { contentStyle, TabScreen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useAddRifle } from '../shared/useAddRifle';
import { useCommandRunner } from '../shared/useCommandRunner';
import { RifleListItem } from './RifleListItem';

export function RiflesScreen(): ReactElement {
  const rifles = useSnapshot(({ data }) => data.rifles);
  const customLoads = useSnapshot(({ data }) => data.customLoads);
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const addRifle = useAddRifle();
  const [rifleToDelete, setRifleToDelete] = useState<Rifle | null>(null);

  function deleteRifle({ id }: Rifle): void {
    setRifleToDelete(null);
    void runCommand(commands.deleteRifle(id));
  }

  return (
    <TabScreen
      title="Rifles"
      footer={<Button variant="primary" icon="plus" label="Add a rifle" onPress={addRifle} />}
    >
      {rifles.length === 0 ? (
        <EmptyState
          icon="crosshairs"
          title="No rifles yet"
          message="Add each rifle with the load you shoot in it. The active one is on the card."
        />
      ) : (
        <FlatList
          data={rifles}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={[contentStyle, { gap: spacing.md }]}
          renderItem={({ item }) => (
            <RifleListItem
              rifle={item}
              load={getLoad(item.loadRef, customLoads)}
              onDelete={setRifleToDelete}
            />
          )}
        />
      )}
      {rifleToDelete && (
        <Dialog
          title={`Delete “${rifleToDelete.name}”?`}
          message="Its zero, scope settings and card are removed from this phone. This cannot be undone."
          onDismiss={() => setRifleToDelete(null)}
          action={{ label: 'Delete', variant: 'danger', onPress: () => deleteRifle(rifleToDelete) }}
        />
      )}
    </TabScreen>
  );
}
