import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createBackupFileName, serializeBackup, type Backup } from '../../domain/backup/backupFile';
import { findBackupSizeError, parseBackup } from '../../domain/backup/parseBackup';
import {
  hasChanges,
  planRestore,
  type ConflictChoice,
  type RestorePlan,
} from '../../domain/backup/restore';
import { formatCount } from '../../domain/units/format';
import { useCommands, useServices, useSnapshot } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ScreenContent, StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useSnackbar } from '../../ui/Snackbar';
import { Text } from '../../ui/Text';
import { useDeviceAction } from '../shared/useDeviceAction';
import { RestoreDialog } from './RestoreDialog';

const UNTOUCHED_TEXT = 'Nothing on this phone was changed.';

function SaveSection(): ReactElement {
  const { files, clock } = useServices();
  const data = useSnapshot((snapshot) => snapshot.data);
  const { pendingName, error, runAction } = useDeviceAction<'save'>();
  const isEmpty = data.rifles.length + data.customLoads.length === 0;

  const saveBackup = (): Promise<void> =>
    runAction(
      'save',
      'The backup could not be saved. Check that the phone has free storage, then try again.',
      () => {
        const now = new Date(clock.now());
        return files.shareJson(createBackupFileName(now), serializeBackup(data, now));
      },
    );

  return (
    <Section title="Back up">
      <View style={[layout.panel, layout.paddedPanel]}>
        <Text variant="strong">
          {isEmpty
            ? 'Nothing to back up yet'
            : `${formatCount(data.rifles.length, 'rifle')}, ${formatCount(data.customLoads.length, 'load')} of your own`}
        </Text>
        <Text>
          One file with your rifles, loads, distance unit and manual conditions. Keep it somewhere
          other than this phone.
        </Text>
        <Button
          variant={isEmpty ? 'secondary' : 'primary'}
          icon="content-save-outline"
          label="Save a backup"
          disabled={isEmpty}
          isBusy={pendingName !== null}
          onPress={saveBackup}
        />
        {error && <Notice message={error} />}
      </View>
    </Section>
  );
}

function RestoreSection(): ReactElement {
  const { files } = useServices();
  const commands = useCommands();
  const showMessage = useSnackbar();
  const data = useSnapshot((snapshot) => snapshot.data);
  const { pendingName, error, runAction } = useDeviceAction<'pick' | 'restore'>();
  const [pending, setPending] = useState<{ backup: Backup; plan: RestorePlan } | null>(null);

  async function pickBackup(): Promise<string | void> {
    const file = await files.pickFile();
    if (!file) return;
    const sizeError = findBackupSizeError(file.sizeBytes);
    if (sizeError) return sizeError;
    const backup = parseBackup(await file.readText());
    if (!backup.ok) return backup.message;
    const plan = planRestore(data, backup.value);
    if (!plan.ok) return plan.message;
    if (hasChanges(plan.value)) setPending({ backup: backup.value, plan: plan.value });
    else showMessage('Everything in this backup is already on this phone.');
  }

  async function restoreBackup(backup: Backup, choice: ConflictChoice): Promise<string | void> {
    setPending(null);
    const result = await commands.restoreBackup(backup, choice);
    if (!result.ok) return result.message;
    showMessage('Backup restored.');
  }

  return (
    <Section title="Restore">
      <View style={[layout.panel, layout.paddedPanel]}>
        <Text>
          You see what will be added or changed before it happens. Restoring never deletes a rifle.
        </Text>
        <Button
          icon="file-restore-outline"
          label="Restore from a file"
          isBusy={pendingName !== null}
          onPress={() => runAction('pick', 'This file could not be read as text.', pickBackup)}
        />
        {error && (
          <Notice message={error}>
            <Text variant="caption">{UNTOUCHED_TEXT}</Text>
          </Notice>
        )}
      </View>
      {pending && (
        <RestoreDialog
          plan={pending.plan}
          onRestore={(choice) =>
            runAction('restore', 'The backup could not be restored.', () =>
              restoreBackup(pending.backup, choice),
            )
          }
          onDismiss={() => setPending(null)}
        />
      )}
    </Section>
  );
}

export function BackupScreen(): ReactElement {
  return (
    <StackScreen title="Back up and restore">
      <ScreenContent>
        <SaveSection />
        <RestoreSection />
      </ScreenContent>
    </StackScreen>
  );
}
