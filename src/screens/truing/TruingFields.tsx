import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Card } from '../../domain/card/buildCard';
import { formatMuzzleVelocity } from '../../domain/loads/formatLoad';
import { findShortestTruingRange } from '../../domain/truing/truing';
import { listDialEntryUnits, type TruingDraft } from '../../domain/truing/truingForm';
import { FieldRow } from '../../ui/form/FieldRow';
import { NumberField } from '../../ui/form/fields';
import { FormScrollView } from '../../ui/form/FormScrollView';
import { layout } from '../../ui/layout';
import { ChoiceRow, ListGroup, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConditionsSummary } from '../shared/ConditionsSummary';

function ConditionsConfirmation({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const { field } = useController<TruingDraft, 'areConditionsConfirmed'>({
    name: 'areConditionsConfirmed',
  });
  return (
    <FieldRow<TruingDraft> names={['areConditionsConfirmed']}>
      <ListGroup style={layout.fill}>
        <ConditionsSummary />
        <ChoiceRow
          role="checkbox"
          title="I shot in these conditions"
          isChecked={field.value}
          onPress={() => field.onChange(!field.value)}
        />
        {card.conditions.source !== 'local' && (
          <ListRow
            title="Change conditions"
            onPress={() => navigation.navigate('ManualConditions')}
          />
        )}
      </ListGroup>
    </FieldRow>
  );
}

export function TruingFields({ card }: { card: Card }): ReactElement {
  const shortestRange = useMemo(() => findShortestTruingRange(card), [card]);
  const velocityText = formatMuzzleVelocity(card.muzzleVelocity, card.units);
  return (
    <FormScrollView>
      <Text>{`${card.rifle.name} uses ${velocityText}. Shoot a level group far past your zero, then enter the dial that centred it.`}</Text>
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
      <Section title="Conditions at the time">
        <ConditionsConfirmation card={card} />
      </Section>
    </FormScrollView>
  );
}
