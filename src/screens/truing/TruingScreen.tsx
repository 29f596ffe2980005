import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import { formatMuzzleVelocity } from '../../domain/loads/formatLoad';
import {
  findShortestTruingRange,
  findTruedVelocity,
  type TruedVelocity,
  type TruingShot,
} from '../../domain/truing/truing';
import {
  createTruingDraft,
  createTruingFormSchema,
  listDialEntryUnits,
  type TruingDraft,
} from '../../domain/truing/truingForm';
import { FieldRow } from '../../ui/form/FieldRow';
import { NumberField } from '../../ui/form/fields';
import { FormFooter } from '../../ui/form/FormFooter';
import { FormScrollView } from '../../ui/form/FormScrollView';
import { useDraftForm } from '../../ui/form/useDraftForm';
import { layout } from '../../ui/layout';
import { ChoiceRow, ListGroup, ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConditionsSummary } from '../shared/ConditionsSummary';
import { useActiveCard } from '../shared/useActiveCard';
import { TruingResult } from './TruingResult';

function ConditionsSection({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const { field } = useController<TruingDraft, 'areConditionsConfirmed'>({
    name: 'areConditionsConfirmed',
  });
  return (
    <Section title="Conditions at the time">
      <FieldRow<TruingDraft> names={['areConditionsConfirmed']}>
        <ListGroup style={layout.fill}>
          <ConditionsSummary />
          {card.conditions.source !== 'local' && (
            <ListRow
              title="Change conditions"
              onPress={() => navigation.navigate('ManualConditions')}
            />
          )}
          <ChoiceRow
            role="checkbox"
            title="I shot in these conditions"
            isChecked={field.value}
            onPress={() => field.onChange(!field.value)}
          />
        </ListGroup>
      </FieldRow>
    </Section>
  );
}

function ShotSection({ card }: { card: Card }): ReactElement {
  const shortestRange = useMemo(() => findShortestTruingRange(card), [card]);
  return (
    <Section title="The shot that hit">
      <FieldRow<TruingDraft> names={['rangeYd']}>
        <NumberField<TruingDraft>
          name="rangeYd"
          label="Range"
          placeholder={shortestRange === null ? undefined : `${shortestRange} or more`}
        />
      </FieldRow>
      <FieldRow<TruingDraft> names={['dialUnits']}>
        <NumberField<TruingDraft>
          name="dialUnits"
          label="Dialled up"
          unitOptions={listDialEntryUnits(card)}
        />
      </FieldRow>
    </Section>
  );
}

/** Finds the muzzle velocity that explains a dial confirmed at long range. */
export function TruingScreen(): ReactElement {
  const card = useActiveCard();
  const schema = useMemo(() => createTruingFormSchema(card), [card]);
  const form = useDraftForm(schema, createTruingDraft(card));
  const [result, setResult] = useState<{ card: Card; velocity: TruedVelocity } | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  function findVelocity(shot: TruingShot): void {
    const trued = findTruedVelocity(card, shot);
    Keyboard.dismiss();
    setRefusal(trued.ok ? null : trued.message);
    if (trued.ok) setResult({ card, velocity: trued.value });
  }

  if (result) return <TruingResult {...result} onRevise={() => setResult(null)} />;
  return (
    <FormProvider {...form}>
      <StackScreen
        title="True the velocity"
        footer={
          <FormFooter
            label="Find the velocity"
            error={refusal}
            onPress={() => form.handleSubmit(findVelocity)()}
          />
        }
      >
        <FormScrollView>
          <Text>
            {`${card.rifle.name} uses ${formatMuzzleVelocity(card.muzzleVelocity, card.units)}. Shoot a level group far past your zero, then enter the dial that centred it.`}
          </Text>
          <ShotSection card={card} />
          <ConditionsSection card={card} />
        </FormScrollView>
      </StackScreen>
    </FormProvider>
  );
}
