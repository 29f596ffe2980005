import { useState, type ReactElement } from 'react';

import { hasConflicts, type ConflictChoice, type RestorePlan } from '../../domain/backup/restore';
import { formatCount, formatNameList } from '../../domain/units/format';
import { UNIT_SYSTEMS } from '../../domain/units/units';
import { Dialog } from '../../ui/Dialog';
import { ChoiceRow, ListGroup } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

function describeAddition(names: string[], noun: string): string | null {
  return names.length === 0
    ? null
    : `Adds ${formatCount(names.length, noun)}: ${formatNameList(names)}.`;
}

function describeManualConditions({ manualConditions }: RestorePlan['settings']): string | null {
  if (manualConditions === undefined) return null;
  return manualConditions
    ? 'Sets the manual conditions from the backup.'
    : 'Clears the manual conditions.';
}

function listChanges(plan: RestorePlan): string[] {
  const { rifles, customLoads, settings } = plan;
  const conflictNames = [
    ...rifles.conflicting.map(({ name }) => name),
    ...customLoads.conflicting.map(({ label }) => label),
  ];
  return [
    describeAddition(
      rifles.added.map(({ name }) => name),
      'rifle',
    ),
    describeAddition(
      customLoads.added.map(({ label }) => label),
      'load',
    ),
    settings.distanceUnit &&
      `Switches to ${UNIT_SYSTEMS[settings.distanceUnit].distance.spokenName}.`,
    describeManualConditions(settings),
    hasConflicts(plan) && `On this phone with other values: ${formatNameList(conflictNames)}.`,
  ].filter((text) => typeof text === 'string');
}

interface RestoreDialogProps {
  plan: RestorePlan;
  onRestore: (choice: ConflictChoice) => void;
  onDismiss: () => void;
}

export function RestoreDialog({ plan, onRestore, onDismiss }: RestoreDialogProps): ReactElement {
  const [choice, setChoice] = useState<ConflictChoice>('phone');
  return (
    <Dialog
      title="Restore this backup?"
      onDismiss={onDismiss}
      action={{ label: 'Restore', onPress: () => onRestore(choice) }}
    >
      {listChanges(plan).map((text) => (
        <Text key={text}>{text}</Text>
      ))}
      {hasConflicts(plan) && (
        <ListGroup>
          <ChoiceRow
            title="Keep the phone’s"
            isChecked={choice === 'phone'}
            onPress={() => setChoice('phone')}
          />
          <ChoiceRow
            title="Use the backup’s"
            isChecked={choice === 'backup'}
            onPress={() => setChoice('backup')}
          />
        </ListGroup>
      )}
    </Dialog>
  );
}
