import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Dialog } from '../../ui/Dialog';

/** Asks before the screen is left with unsaved changes in the enclosing form. */
export function DiscardGuard({ canLeave }: { canLeave: () => boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (canLeave()) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
      action={{ label: 'Discard', variant: 'danger', onPress: () => discardChanges(blockedAction) }}
    />
  );
}
