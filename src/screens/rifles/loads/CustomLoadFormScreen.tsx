import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatRiflesUsingLoad } from '../../../domain/data/updates';
import {
  createCustomLoadDraft,
  customLoadFormSchema,
  isLikelyG1Figure,
  type CustomLoadDraft,
} from '../../../domain/loads/customLoadForm';
import { formatGrams, getCartridgeLabel } from '../../../domain/loads/formatLoad';
import { getCartridge, getLoad } from '../../../domain/loads/library';
import {
  dragModelSchema,
  LOAD_LIMITS,
  type CustomLoadValues,
  type Load,
} from '../../../domain/loads/load';
import { parseDraft } from '../../../domain/validation/drafts';
import type { EditorScreenProps } from '../../../routes';
import type { CommandResult } from '../../../state/commands';
import { useCommands, useServices, useSnapshot, useUnits } from '../../../state/hooks';
import { FieldRow } from '../../../ui/form/FieldRow';
import { ChoiceField, NumberField, TextField, VelocityField } from '../../../ui/form/fields';
import { useDraftForm } from '../../../ui/form/useDraftForm';
import { layout } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SavingFormScreen } from '../../shared/SavingFormScreen';
import { useDraftLoad, useRifleEditor } from '../rifleEditorContext';
import { BcCalculator } from './BcCalculator';

function getPrefilledValues(
  draftLoad: Load | null,
  cartridgeId: string | undefined,
): Partial<CustomLoadValues> {
  if (draftLoad) return { label: getCartridgeLabel(draftLoad), bulletGr: draftLoad.bulletGr };
  return cartridgeId ? { label: getCartridge(cartridgeId).name } : {};
}

function WeightInGrams(): ReactElement | null {
  const bulletGr = parseDraft(
    useWatch<CustomLoadDraft, 'bulletGr'>({ name: 'bulletGr' }),
    LOAD_LIMITS.bulletGr,
  );
  return bulletGr === null ? null : (
    <Text variant="caption">{`In grains. That is ${formatGrams(bulletGr)}.`}</Text>
  );
}

function DragModelNote(): ReactElement | null {
  const [bc, dragModel] = useWatch<CustomLoadDraft, ['bc', 'dragModel']>({
    name: ['bc', 'dragModel'],
  });
  return isLikelyG1Figure(bc, dragModel) ? (
    <Notice
      tone="info"
      message="Is this the G1 figure? A G7 BC is about half the G1 BC, and rarely this high."
    />
  ) : null;
}

export function CustomLoadFormScreen({
  navigation,
  route,
}: EditorScreenProps<'CustomLoadForm'>): ReactElement {
  const { loadId, cartridgeId } = route.params;
  const { system } = useServices();
  const units = useUnits();
  const commands = useCommands();
  const { selectLoad } = useRifleEditor();
  const draftLoad = useDraftLoad();
  const { rifles, customLoads } = useSnapshot((snapshot) => snapshot.data);
  const [id] = useState(() => loadId ?? system.createId());
  const storedLoad = customLoads.find((load) => load.id === loadId);
  const form = useDraftForm(
    customLoadFormSchema,
    createCustomLoadDraft(storedLoad ?? getPrefilledValues(draftLoad, cartridgeId), units),
  );
  const rifleNames = formatRiflesUsingLoad(rifles, id);

  async function saveLoad(values: CustomLoadValues): CommandResult {
    const result = await commands.saveCustomLoad(id, values);
    if (result.ok && !loadId) selectLoad(getLoad({ kind: 'custom', id }, result.value.customLoads));
    return result;
  }

  return (
    <SavingFormScreen
      form={form}
      title={loadId ? 'Edit load' : 'My own load'}
      saveLabel="Save load"
      onSave={saveLoad}
      onSaved={loadId ? undefined : () => navigation.popTo('RifleForm')}
    >
      {rifleNames && <Notice tone="info" isBoxed message={`Changes apply to ${rifleNames}.`} />}
      <FieldRow<CustomLoadDraft> names={['label']}>
        <TextField<CustomLoadDraft> name="label" label="Cartridge or name" />
      </FieldRow>
      <Section title="Bullet">
        <FieldRow<CustomLoadDraft> names={['bulletGr']}>
          <NumberField<CustomLoadDraft> name="bulletGr" label="Bullet weight" />
        </FieldRow>
        {units.id === 'm' && <WeightInGrams />}
        <FieldRow<CustomLoadDraft> names={['bc']}>
          <NumberField<CustomLoadDraft> name="bc" label="BC" />
          <ChoiceField<CustomLoadDraft, string>
            name="dragModel"
            label="Drag model"
            options={dragModelSchema.options.map((value) => ({ value, label: value }))}
            style={layout.fill}
          />
        </FieldRow>
        <DragModelNote />
        <BcCalculator />
      </Section>
      <Section title="Velocity">
        <VelocityField<CustomLoadDraft>
          name="mvFps"
          label="Muzzle velocity"
          placeholder="As published"
        />
        <VelocityField<CustomLoadDraft>
          name="chronoMvFps"
          label="Chronographed"
          placeholder="Optional"
        />
        <Text variant="caption">
          A chronographed velocity is used in place of the published one.
        </Text>
      </Section>
    </SavingFormScreen>
  );
}
