import { useMemo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { PressureKind } from '../../domain/atmosphere/conditions';
import {
  createManualConditionsDraft,
  createManualConditionsFormSchema,
  type ManualConditionsDraft,
} from '../../domain/atmosphere/manualConditionsForm';
import { createNumberDraft } from '../../domain/validation/drafts';
import { useAppStore, useCommands, useServices, useSnapshot, useUnits } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { FieldRow } from '../../ui/form/FieldRow';
import { ChoiceField, NumberField } from '../../ui/form/fields';
import { useDraftForm } from '../../ui/form/useDraftForm';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SavingFormScreen } from '../shared/SavingFormScreen';
import { useDeviceAction } from '../shared/useDeviceAction';
import { useIsSensorAvailable } from '../shared/useIsSensorAvailable';

const BAROMETER_MESSAGES = {
  permissionDenied:
    'Range Card may not use the barometer. Allow Motion & Fitness in the phone’s settings, or type the pressure.',
  timeout: 'The barometer gave no reading. Try again, or type the pressure.',
};

function BarometerButton(): ReactElement {
  const store = useAppStore();
  const units = useUnits();
  const { setValue } = useFormContext<ManualConditionsDraft>();
  const { pendingName, error, runAction } = useDeviceAction<'read'>();

  async function readPressure(): Promise<string | null> {
    const result = await store.readBarometer();
    if ('failure' in result) return BAROMETER_MESSAGES[result.failure];
    setValue('pressureInHg', createNumberDraft(result.pressureInHg, units.pressure), {
      shouldDirty: true,
    });
    setValue('pressureKind', 'station', { shouldDirty: true });
    return null;
  }

  return (
    <>
      <Button
        icon="gauge"
        label="Read this phone’s barometer"
        isCompact
        isBusy={pendingName !== null}
        onPress={() => runAction('read', BAROMETER_MESSAGES.timeout, readPressure)}
      />
      {error && (
        <Notice message={error}>
          {error === BAROMETER_MESSAGES.permissionDenied && (
            <Button
              label="Open phone settings"
              isCompact
              onPress={store.services.system.openAppSettings}
            />
          )}
        </Notice>
      )}
    </>
  );
}

export function ManualConditionsScreen(): ReactElement {
  const { clock, barometer } = useServices();
  const units = useUnits();
  const commands = useCommands();
  const storedConditions = useSnapshot(({ data }) => data.settings.manualConditions);
  const isOverridden = useSnapshot(({ conditions }) => conditions.source === 'local');
  const hasBarometer = useIsSensorAvailable(barometer);
  const schema = useMemo(
    () => createManualConditionsFormSchema(units, () => new Date(clock.now()).toISOString()),
    [clock, units],
  );
  const form = useDraftForm(schema, createManualConditionsDraft(storedConditions, units));

  return (
    <SavingFormScreen
      form={form}
      title="My conditions"
      saveLabel="Save conditions"
      onSave={(manualConditions) => commands.updateSettings({ manualConditions })}
    >
      {isOverridden && (
        <Notice
          tone="info"
          isBoxed
          message="The card is using local conditions. These values apply when the lookup is off or unavailable."
        />
      )}
      <Section title="Where you are">
        <FieldRow<ManualConditionsDraft> names={['tempF']}>
          <NumberField<ManualConditionsDraft> name="tempF" label="Temperature" isSigned />
        </FieldRow>
        <FieldRow<ManualConditionsDraft> names={['altitudeFt']}>
          <NumberField<ManualConditionsDraft> name="altitudeFt" label="Altitude" isSigned />
        </FieldRow>
        <Text variant="caption">These two are enough for a correct card.</Text>
      </Section>
      <Section title="If you know them">
        <FieldRow<ManualConditionsDraft> names={['humidityPct', 'pressureInHg']}>
          <NumberField<ManualConditionsDraft> name="humidityPct" label="Humidity" placeholder="0" />
          <NumberField<ManualConditionsDraft>
            name="pressureInHg"
            label="Pressure"
            placeholder="By altitude"
          />
        </FieldRow>
        <ChoiceField<ManualConditionsDraft, PressureKind>
          name="pressureKind"
          label="Where the pressure comes from"
          options={[
            { value: 'seaLevel', label: 'Weather report' },
            { value: 'station', label: 'Barometer' },
          ]}
        />
        <Text variant="caption">
          A weather report gives the pressure at sea level. A barometer gives it on the spot, and
          needs no altitude.
        </Text>
        {hasBarometer && <BarometerButton />}
      </Section>
    </SavingFormScreen>
  );
}
