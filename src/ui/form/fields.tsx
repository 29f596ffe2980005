import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MINUS_SIGN } from '../../domain/units/format';
import { UNITS, type Unit } from '../../domain/units/units';
import { changeDraftUnit, type NumberDraft } from '../../domain/validation/drafts';
import { IconButton } from '../Button';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { spacing } from '../tokens';
import { FieldRow } from './FieldRow';
import { InputBox } from './InputBox';

// Fields of the enclosing `FormProvider`. Each subscribes to its own value only.

interface FieldProps<Draft extends FieldValues, Value> {
  name: FieldPathByValue<Draft, Value>;
  label: string;
  placeholder?: string;
}

export function TextField<Draft extends FieldValues>({
  name,
  ...props
}: FieldProps<Draft, string>): ReactElement {
  const { field, fieldState } = useController<Draft>({ name });
  return (
    <InputBox
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hasError={fieldState.invalid}
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}

function toggleSign(text: string): string {
  const magnitudeText = text.replace(/^\s*[+\-−]?/, '');
  return /^\s*[-−]/.test(text) ? magnitudeText : MINUS_SIGN + magnitudeText;
}

interface NumberFieldProps<Draft extends FieldValues> extends FieldProps<Draft, NumberDraft> {
  /** Adds a sign button, because iOS number pads have no minus key. */
  isSigned?: boolean;
  /** Adds a switch between these units. */
  unitOptions?: readonly Unit[];
}

export function NumberField<Draft extends FieldValues>({
  name,
  label,
  placeholder,
  isSigned = false,
  unitOptions,
}: NumberFieldProps<Draft>): ReactElement {
  const { field, fieldState } = useController<Draft>({ name });
  const draft: NumberDraft = field.value;
  const setText = (text: string): void => field.onChange({ ...draft, text });

  const signButton = isSigned && (
    <IconButton
      icon="plus-minus-variant"
      label={`Change the sign of ${label.toLowerCase()}`}
      isFilled
      onPress={() => setText(toggleSign(draft.text))}
      style={styles.signButton}
    />
  );
  return (
    <>
      <InputBox
        label={label}
        placeholder={placeholder}
        value={draft.text}
        onChangeText={setText}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        unitSymbol={unitOptions ? undefined : draft.unit.symbol}
        keyboardType="decimal-pad"
        // A lone sign, just entered with the sign button, must survive the digits that follow.
        selectsOnFocus={draft.text !== MINUS_SIGN}
        accessory={signButton}
      />
      {unitOptions && (
        <SegmentedControl
          label={`${label} unit`}
          options={unitOptions.map((unit) => ({ value: unit, label: unit.symbol }))}
          value={unitOptions.find((unit) => unit.symbol === draft.unit.symbol) ?? null}
          onChange={(unit) => field.onChange(changeDraftUnit(draft, unit))}
          style={styles.unitSwitch}
        />
      )}
    </>
  );
}

const VELOCITY_UNITS = [UNITS.feetPerSecond, UNITS.metresPerSecond];

/** A whole row. Boxes and chronographs use either unit, whatever the distance unit is. */
export function VelocityField<Draft extends FieldValues>(
  props: FieldProps<Draft, NumberDraft>,
): ReactElement {
  return (
    <FieldRow<Draft> names={[props.name]}>
      <NumberField<Draft> unitOptions={VELOCITY_UNITS} {...props} />
    </FieldRow>
  );
}

type ChoiceFieldProps<Draft extends FieldValues, Value> = Pick<FieldProps<Draft, Value>, 'name'> &
  Omit<SegmentedControlProps<Value>, 'value' | 'onChange'> & { onChange?: (value: Value) => void };

export function ChoiceField<Draft extends FieldValues, Value>({
  name,
  onChange,
  ...props
}: ChoiceFieldProps<Draft, Value>): ReactElement {
  const { field } = useController<Draft>({ name });
  function handleChange(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }
  return <SegmentedControl value={field.value} onChange={handleChange} {...props} />;
}

const styles = StyleSheet.create({
  signButton: {
    margin: spacing.xs,
    marginLeft: -spacing.xs,
    borderRadius: spacing.sm,
    minWidth: 44,
  },
  unitSwitch: { width: 128 },
});
