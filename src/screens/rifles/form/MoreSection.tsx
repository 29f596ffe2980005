import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  convertToZeroConditions,
  type ZeroConditions,
} from '../../../domain/atmosphere/conditions';
import { formatZero } from '../../../domain/rifles/formatRifle';
import { RIFLE_LIMITS, type CorrectionMode } from '../../../domain/rifles/rifle';
import { createZeroConditionsDraft, type RifleDraft } from '../../../domain/rifles/rifleDraft';
import { parseDraft } from '../../../domain/validation/drafts';
import { useSnapshot, useUnits } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/FieldRow';
import { ChoiceField, NumberField, VelocityField } from '../../../ui/form/fields';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useRifleEditor } from '../rifleEditorContext';

const OPTIONAL_FIELD_NAMES = [
  'zeroOffsetIn',
  'zeroTempF',
  'zeroAltitudeFt',
  'minVelocityFps',
  'minEnergyFtLb',
  'twistIn',
] as const;

function CorrectionModeSection(): ReactElement {
  const dialUnit = useWatch<RifleDraft, 'dialUnit'>({ name: 'dialUnit' });
  return (
    <Section title="How you correct">
      <ChoiceField<RifleDraft, CorrectionMode>
        name="correctionMode"
        label="How you correct"
        options={[
          { value: 'clicks', label: 'Clicks' },
          { value: 'dial', label: `Turret ${dialUnit}` },
          { value: 'holdover', label: 'Holdover' },
        ]}
      />
      <Text variant="caption">
        This figure is highlighted on the card. Holdover suits capped turrets.
      </Text>
    </Section>
  );
}

function ZeroOffsetSection(): ReactElement {
  const units = useUnits();
  const [rangeDraft, offsetDraft] = useWatch<RifleDraft, ['zeroRangeYd', 'zeroOffsetIn']>({
    name: ['zeroRangeYd', 'zeroOffsetIn'],
  });
  const zeroRangeYd = parseDraft(rangeDraft, RIFLE_LIMITS.zeroRangeYd);
  const zeroOffsetIn = parseDraft(offsetDraft, RIFLE_LIMITS.zeroOffsetIn);
  return (
    <Section title="Sighted in high or low">
      <FieldRow<RifleDraft> names={['zeroOffsetIn']}>
        <NumberField<RifleDraft>
          name="zeroOffsetIn"
          label="Zero offset"
          placeholder="Dead-on"
          isSigned
        />
      </FieldRow>
      <Text variant="caption">
        {zeroRangeYd && zeroOffsetIn
          ? `Hits ${formatZero({ zeroRangeYd, zeroOffsetIn }, units)}.`
          : 'How high the group sits at the zero range. Make it negative for low.'}
      </Text>
    </Section>
  );
}

function ZeroConditionsSection(): ReactElement {
  const units = useUnits();
  const conditions = useSnapshot((snapshot) => snapshot.conditions);
  const { setFields } = useRifleEditor();
  const setConditions = (values: ZeroConditions | null): void =>
    setFields(createZeroConditionsDraft(values, units));
  return (
    <Section title="Where you zeroed">
      <FieldRow<RifleDraft> names={['zeroTempF', 'zeroAltitudeFt']}>
        <NumberField<RifleDraft> name="zeroTempF" label="Temperature" isSigned />
        <NumberField<RifleDraft> name="zeroAltitudeFt" label="Altitude" isSigned />
      </FieldRow>
      <View style={layout.row}>
        <Button
          label="Use current"
          isCompact
          onPress={() => setConditions(convertToZeroConditions(conditions))}
          style={layout.fill}
        />
        <Button
          label="Clear"
          aria-label="Clear zero conditions"
          isCompact
          onPress={() => setConditions(null)}
          style={layout.fill}
        />
      </View>
      <Text variant="caption">For a rifle zeroed at home and carried up a mountain.</Text>
    </Section>
  );
}

function OptionalFields(): ReactElement {
  return (
    <>
      <CorrectionModeSection />
      <ZeroOffsetSection />
      <ZeroConditionsSection />
      <Section title="Your limits on game">
        <VelocityField<RifleDraft>
          name="minVelocityFps"
          label="Minimum velocity"
          placeholder="None"
        />
        <FieldRow<RifleDraft> names={['minEnergyFtLb']}>
          <NumberField<RifleDraft> name="minEnergyFtLb" label="Minimum energy" placeholder="None" />
        </FieldRow>
        <Text variant="caption">The card marks where the bullet falls below them.</Text>
      </Section>
      <Section title="Barrel">
        <FieldRow<RifleDraft> names={['twistIn']}>
          <NumberField<RifleDraft>
            name="twistIn"
            label="Twist, one turn in"
            placeholder="For your records"
          />
        </FieldRow>
      </Section>
    </>
  );
}

export function MoreSection(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState<RifleDraft>({ name: OPTIONAL_FIELD_NAMES });
  // An error must never be hidden, and its field must stay open while the user corrects it.
  if (!isExpanded && OPTIONAL_FIELD_NAMES.some((name) => errors[name])) setIsExpanded(true);

  return (
    <>
      <ListRow
        title="More"
        subtitle="Holdover, zero offset and conditions, minimums, twist"
        aria-expanded={isExpanded}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.panel}
      />
      {isExpanded && <OptionalFields />}
    </>
  );
}
