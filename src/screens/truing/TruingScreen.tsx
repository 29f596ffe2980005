import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import { findTruedVelocity, type TruedVelocity, type TruingShot } from '../../domain/truing/truing';
import { createTruingDraft, createTruingFormSchema } from '../../domain/truing/truingForm';
import type { RootScreenProps } from '../../routes';
import { FormFooter } from '../../ui/form/FormFooter';
import { useDraftForm } from '../../ui/form/useDraftForm';
import { StackScreen } from '../../ui/Screen';
import { DiscardGuard } from '../shared/DiscardGuard';
import { useActiveCard } from '../shared/useActiveCard';
import { TruingFields } from './TruingFields';
import { TruingResult } from './TruingResult';

/** Finds the muzzle velocity that explains a dial confirmed at long range. */
export function TruingScreen({ navigation }: RootScreenProps<'Truing'>): ReactElement {
  const card = useActiveCard();
  const schema = useMemo(() => createTruingFormSchema(card), [card]);
  const form = useDraftForm(schema, createTruingDraft(card));
  const [result, setResult] = useState<{ card: Card; velocity: TruedVelocity } | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const isSavedRef = useRef(false);

  // A confirmation holds only for the conditions that were on screen.
  const { setValue } = form;
  useEffect(() => setValue('areConditionsConfirmed', false), [card.conditions, setValue]);

  function findVelocity(shot: TruingShot): void {
    const trued = findTruedVelocity(card, shot);
    Keyboard.dismiss();
    setRefusal(trued.ok ? null : trued.message);
    if (trued.ok) setResult({ card, velocity: trued.value });
  }

  function handleSaved(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigation.goBack();
  }

  const footer = (
    <FormFooter
      label="Find the velocity"
      error={refusal}
      onPress={() => form.handleSubmit(findVelocity)()}
    />
  );
  return (
    <FormProvider {...form}>
      {result ? (
        <TruingResult {...result} onRevise={() => setResult(null)} onSaved={handleSaved} />
      ) : (
        <StackScreen title="True the velocity" footer={footer}>
          <TruingFields card={card} />
        </StackScreen>
      )}
      <DiscardGuard canLeave={() => isSavedRef.current} />
    </FormProvider>
  );
}
