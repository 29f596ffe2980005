import { useState, type ReactElement } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import {
  createDownrangeDraft,
  deriveBallisticCoefficient,
  downrangeFormSchema,
  type CustomLoadDraft,
  type DownrangeDraft,
  type DownrangeValues,
} from '../../../domain/loads/customLoadForm';
import { UNITS } from '../../../domain/units/units';
import { createNumberDraft } from '../../../domain/validation/drafts';
import { useUnits } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/FieldRow';
import { NumberField, VelocityField } from '../../../ui/form/fields';
import { useDraftForm } from '../../../ui/form/useDraftForm';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const DISTANCE_UNITS = [UNITS.yard, UNITS.metre];

function DownrangeForm({ onClose }: { onClose: () => void }): ReactElement {
  const units = useUnits();
  const loadForm = useFormContext<CustomLoadDraft>();
  const form = useDraftForm(
    downrangeFormSchema,
    createDownrangeDraft(loadForm.getValues('mvFps'), units),
  );

  function applyBc(values: DownrangeValues): void {
    const result = deriveBallisticCoefficient(values, loadForm.getValues('dragModel'));
    if (!result.ok) return form.setError('velocityFps', { message: result.message });
    loadForm.setValue('bc', createNumberDraft(result.value, UNITS.coefficient), {
      shouldDirty: true,
    });
    loadForm.setValue('mvFps', form.getValues('mvFps'), { shouldDirty: true });
    onClose();
  }

  return (
    <FormProvider {...form}>
      <Text variant="caption">
        Copy two velocities from the box. The farthest one gives the best BC.
      </Text>
      <VelocityField<DownrangeDraft> name="mvFps" label="At the muzzle" />
      <FieldRow<DownrangeDraft> names={['rangeYd']}>
        <NumberField<DownrangeDraft> name="rangeYd" label="Distance" unitOptions={DISTANCE_UNITS} />
      </FieldRow>
      <VelocityField<DownrangeDraft> name="velocityFps" label="At that distance" />
      <View style={layout.row}>
        <Button label="Cancel" variant="plain" isCompact onPress={onClose} style={layout.fill} />
        <Button
          label="Work out BC"
          isCompact
          onPress={() => form.handleSubmit(applyBc)()}
          style={layout.fill}
        />
      </View>
    </FormProvider>
  );
}

/** Derives the BC of the enclosing custom load form from two velocities. */
export function BcCalculator(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <DownrangeForm onClose={() => setIsOpen(false)} />
  ) : (
    <Button
      icon="calculator-variant-outline"
      label="No BC on the box?"
      isCompact
      onPress={() => setIsOpen(true)}
    />
  );
}
