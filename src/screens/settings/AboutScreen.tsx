import type { ReactElement } from 'react';

import { STANDARD_CONDITIONS } from '../../domain/atmosphere/conditions';
import { formatWeatherValues } from '../../domain/atmosphere/formatConditions';
import { formatCardWind } from '../../domain/card/formatRow';
import { formatReferenceThreshold } from '../../domain/card/formatSummary';
import { CARTRIDGES, FACTORY_LOADS } from '../../domain/loads/library';
import { useUnits } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { ScreenContent, StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactElement {
  const units = useUnits();
  const topics = {
    'How the card is solved': `The bullet is flown as a point mass through the G1 or G7 drag model, in air of the density that your conditions give. With no conditions set, that is the standard atmosphere of a printed drop chart: ${formatWeatherValues(STANDARD_CONDITIONS, units)}.`,
    'What is left out': `Coriolis effect, spin drift, aerodynamic jump, and head or tail wind. They grow with range, so rows past about ${formatReferenceThreshold(units)} are marked REFERENCE. Rows marked TRANSONIC are where the bullet has slowed below the speed of sound and may no longer fly true.`,
    'Point-blank range':
      'The first stretch in which your actual zero keeps the bullet inside the vital zone, in still air. A bar at the edge of the card marks those rows. It leaves no room for wind or for the size of your group.',
    'Reading a row': `Path is where the bullet is, above (+) or below (−) your line of sight. The arrow is the way to dial. Wind is the drift in a ${formatCardWind(units)} crosswind: dial or hold into the wind.`,
    'The load library': `${FACTORY_LOADS.length} loads in ${CARTRIDGES.length} cartridges, with the velocity and BC that each maker publishes. They were gathered by the public data sets of Macieqowski, Clyel, vetalguru, sniperTurk, kevinlchristianson, heybeaux, brianbolze and aeagen36-wq. Check them against your box. Names are their owners’ trademarks.`,
    Credits:
      'Drag tables by the US Army Ballistic Research Laboratory, as distributed by JBM Ballistics. Weather data by Open-Meteo.com (CC BY 4.0). Barlow typeface by the Barlow Project Authors (SIL Open Font License).',
  };
  return (
    <StackScreen title="About the physics">
      <ScreenContent>
        <Notice
          tone="info"
          icon="target"
          isBoxed
          message="Before you hunt, chronograph your load and confirm the zero on paper. Your barrel is not the maker’s, and the card is only as good as what you give it."
        />
        {Object.entries(topics).map(([title, text]) => (
          <Section key={title} title={title}>
            <Text>{text}</Text>
          </Section>
        ))}
      </ScreenContent>
    </StackScreen>
  );
}
