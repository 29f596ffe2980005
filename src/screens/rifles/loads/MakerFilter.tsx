import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { formatCount } from '../../../domain/units/format';
import { Chip, chipRowStyle } from '../../../ui/Chip';
import { OptionDialog } from '../../../ui/Dialog';

const CHIP_COUNT = 2;

interface MakerFilterProps {
  loadCountsByMaker: Map<string, number>;
  maker: string | null;
  onChange: (maker: string | null) => void;
}

/** The selected maker and those with the most loads are chips; the rest are in a list. */
export function MakerFilter({
  loadCountsByMaker,
  maker,
  onChange,
}: MakerFilterProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const entries = [...loadCountsByMaker].sort(([, first], [, second]) => second - first);
  const makers = entries.map(([name]) => name);
  const leadingMakers = makers.slice(0, CHIP_COUNT);
  const chipMakers = maker === null || leadingMakers.includes(maker) ? leadingMakers : [maker];

  function openList(): void {
    Keyboard.dismiss();
    setIsListOpen(true);
  }

  return (
    <View style={chipRowStyle}>
      <Chip label="All" isSelected={maker === null} onPress={() => onChange(null)} />
      {chipMakers.map((name) => (
        <Chip key={name} label={name} isSelected={name === maker} onPress={() => onChange(name)} />
      ))}
      {makers.some((name) => !chipMakers.includes(name)) && (
        <Chip label="Makers" onPress={openList} />
      )}
      {isListOpen && (
        <OptionDialog
          title="Maker"
          options={entries
            .map(([name, count]) => ({
              value: name,
              title: name,
              subtitle: formatCount(count, 'load'),
            }))
            .sort((first, second) => first.title.localeCompare(second.title))}
          value={maker}
          onSelect={onChange}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
