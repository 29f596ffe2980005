import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { StartupFailure } from '../../state/useStoreStartup';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { contentStyle } from '../../ui/Screen';

const FAILURE_TEXT: Record<StartupFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Your rifles could not be opened',
    message: 'Nothing has been deleted. Check that the phone has free storage, then try again.',
  },
  newerVersion: {
    title: 'Update Range Card',
    message:
      'Your rifles were saved by a newer version of the app. Nothing has been deleted: update, and they will be back.',
  },
};

interface StartupFailureScreenProps {
  failure: StartupFailure;
  onRetry: () => void;
  onResetDatabase: () => void;
}

export function StartupFailureScreen({
  failure,
  onRetry,
  onResetDatabase,
}: StartupFailureScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SafeAreaView style={[layout.fill, contentStyle, layout.stack]}>
      <EmptyState icon="database-alert-outline" {...FAILURE_TEXT[failure]} />
      <Button label="Start afresh" onPress={() => setIsConfirming(true)} />
      <Button variant="primary" label="Try again" onPress={onRetry} />
      {isConfirming && (
        <Dialog
          title="Start afresh?"
          message="The app will open with no rifles. The old file stays on this phone, set aside. If you have a backup, restore it in Settings."
          onDismiss={() => setIsConfirming(false)}
          action={{ label: 'Start empty', variant: 'danger', onPress: onResetDatabase }}
        />
      )}
    </SafeAreaView>
  );
}
