import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Result } from '../../domain/result';
import { FormFooter } from '../../ui/form/FormFooter';
import { FormScrollView } from '../../ui/form/FormScrollView';
import type { DraftForm } from '../../ui/form/useDraftForm';
import { StackScreen } from '../../ui/Screen';
import { DiscardGuard } from './DiscardGuard';

interface SavingFormScreenProps<Draft extends FieldValues, Values> {
  form: DraftForm<Draft, Values>;
  title: string;
  saveLabel: string;
  onSave: (values: Values) => Promise<Result<unknown>>;
  /** Leaves the screen. Going back by default. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form that stays open, with its values, until a save succeeds or the user discards it. */
export function SavingFormScreen<Draft extends FieldValues, Values>({
  form,
  title,
  saveLabel,
  onSave,
  onSaved,
  children,
}: SavingFormScreenProps<Draft, Values>): ReactElement {
  const navigation = useNavigation();
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because the second tap of a double tap can arrive before a render.
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveValues(values: Values): Promise<void> {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    const result = await onSave(values);
    statusRef.current = result.ok ? 'saved' : 'editing';
    if (!result.ok) return setSaveError(result.message);
    Keyboard.dismiss();
    (onSaved ?? navigation.goBack)();
  }

  const footer = (
    <FormFooter
      label={saveLabel}
      error={saveError}
      onPress={() => form.handleSubmit(saveValues)()}
    />
  );
  return (
    <FormProvider {...form}>
      <StackScreen title={title} footer={footer}>
        <FormScrollView>{children}</FormScrollView>
      </StackScreen>
      <DiscardGuard canLeave={() => statusRef.current === 'saved'} />
    </FormProvider>
  );
}
