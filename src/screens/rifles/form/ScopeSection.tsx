import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { formatClickNumber } from '../../../domain/rifles/formatRifle';
import { CLICK_VALUE_LIMITS, dialUnitSchema, type DialUnit } from '../../../domain/rifles/rifle';
import { COMMON_CLICK_VALUES, DEFAULT_CLICK_VALUES } from '../../../domain/rifles/rifleDefaults';
import type { RifleDraft } from '../../../domain/rifles/rifleDraft';
import { UNITS } from '../../../domain/units/units';
import { createNumberDraft, parseDraft } from '../../../domain/validation/drafts';
import { Button } from '../../../ui/Button';
import { Chip, chipRowStyle } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/form/FieldRow';
import { ChoiceField, NumberField } from '../../../ui/form/fields';
import { layout } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { useRifleEditor } from '../rifleEditorContext';

function formatChipLabel(clickValue: number, dialUnit: DialUnit): string {
  const numberText = formatClickNumber(clickValue, dialUnit);
  if (dialUnit === 'MOA') return `${numberText} MOA`;
  return clickValue === DEFAULT_CLICK_VALUES.MRAD ? `${numberText} (1 cm at 100 m)` : numberText;
}

function CommonClickValues({
  onSelect,
}: {
  onSelect: (clickValue: number, dialUnit: DialUnit) => void;
}): ReactElement {
  const [dialUnit, draft] = useWatch<RifleDraft, ['dialUnit', 'clickValue']>({
    name: ['dialUnit', 'clickValue'],
  });
  const selectedValue = parseDraft(draft, CLICK_VALUE_LIMITS[dialUnit]);
  return (
    <View role="radiogroup" aria-label="Common click values" style={chipRowStyle}>
      {COMMON_CLICK_VALUES[dialUnit].map((clickValue) => (
        <Chip
          key={clickValue}
          label={formatChipLabel(clickValue, dialUnit)}
          isSelected={clickValue === selectedValue}
          onPress={() => onSelect(clickValue, dialUnit)}
        />
      ))}
    </View>
  );
}

export function ScopeSection({ onMeasure }: { onMeasure: () => void }): ReactElement {
  const { setFields } = useRifleEditor();
  const setClickValue = (clickValue: number, dialUnit: DialUnit): void =>
    setFields({ clickValue: createNumberDraft(clickValue, UNITS[dialUnit]) });

  function handleMeasure(): void {
    Keyboard.dismiss();
    onMeasure();
  }

  return (
    <Section title="Scope">
      <FieldRow<RifleDraft> names={['sightHeightIn']}>
        <NumberField<RifleDraft> name="sightHeightIn" label="Sight height" />
        <View style={layout.fill}>
          <Button icon="ruler" label="Measure" onPress={handleMeasure} style={layout.fill} />
        </View>
      </FieldRow>
      <FieldRow<RifleDraft> names={['clickValue']}>
        <ChoiceField<RifleDraft, DialUnit>
          name="dialUnit"
          label="Dial unit"
          options={dialUnitSchema.options.map((value) => ({ value, label: value }))}
          onChange={(dialUnit) => setClickValue(DEFAULT_CLICK_VALUES[dialUnit], dialUnit)}
          style={layout.fill}
        />
        <NumberField<RifleDraft> name="clickValue" label="Click value" />
      </FieldRow>
      <CommonClickValues onSelect={setClickValue} />
    </Section>
  );
}
