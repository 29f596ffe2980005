import type { ReactElement } from 'react';

import { getCartridgeLabel } from '../../../domain/loads/formatLoad';
import { getMaxDisplayRange, RANGE_STEPS } from '../../../domain/rifles/rangeGrid';
import type { RifleDraft } from '../../../domain/rifles/rifleDraft';
import type { EditorScreenProps } from '../../../routes';
import { useCommands, useUnits } from '../../../state/hooks';
import { FieldRow } from '../../../ui/form/FieldRow';
import { ChoiceField, NumberField, TextField } from '../../../ui/form/fields';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SavingFormScreen } from '../../shared/SavingFormScreen';
import { useDraftLoad, useRifleEditor } from '../rifleEditorContext';
import { LoadSection } from './LoadSection';
import { MoreSection } from './MoreSection';
import { ScopeSection } from './ScopeSection';

const TITLES = { new: 'New rifle', copy: 'Duplicate rifle', edit: 'Edit rifle' };

function NameField(): ReactElement {
  const load = useDraftLoad();
  return (
    <FieldRow<RifleDraft> names={['name']}>
      <TextField<RifleDraft>
        name="name"
        label="Name"
        placeholder={load ? getCartridgeLabel(load) : 'Optional'}
      />
    </FieldRow>
  );
}

function CardRangesSection(): ReactElement {
  const units = useUnits();
  const { symbol } = units.distance;
  return (
    <Section title="Card ranges">
      <FieldRow<RifleDraft> names={['rangeStart', 'rangeEnd']}>
        <NumberField<RifleDraft> name="rangeStart" label="Start" />
        <NumberField<RifleDraft> name="rangeEnd" label="End" />
      </FieldRow>
      <ChoiceField<RifleDraft, number>
        name="rangeStep"
        label="Step"
        options={RANGE_STEPS.map((step) => ({ value: step, label: `Every ${step}` }))}
      />
      <Text variant="caption">{`A card reaches ${getMaxDisplayRange(units)} ${symbol} at most.`}</Text>
    </Section>
  );
}

export function RifleFormScreen({ navigation }: EditorScreenProps<'RifleForm'>): ReactElement {
  const { form, rifleId, mode } = useRifleEditor();
  const commands = useCommands();
  return (
    <SavingFormScreen
      form={form}
      title={TITLES[mode]}
      saveLabel="Save rifle"
      onSave={(values) => commands.saveRifle(rifleId, values)}
    >
      <NameField />
      <LoadSection onChooseLoad={() => navigation.navigate('LoadPicker', {})} />
      <ScopeSection onMeasure={() => navigation.navigate('Ruler')} />
      <Section title="Zero and vital zone">
        <FieldRow<RifleDraft> names={['zeroRangeYd', 'vitalZoneIn']}>
          <NumberField<RifleDraft> name="zeroRangeYd" label="Zero range" />
          <NumberField<RifleDraft> name="vitalZoneIn" label="Vital zone" />
        </FieldRow>
      </Section>
      <CardRangesSection />
      <MoreSection />
    </SavingFormScreen>
  );
}
