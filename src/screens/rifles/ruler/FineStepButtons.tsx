import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

interface FineStepButtonsProps {
  /** The line that the buttons move. */
  label: string;
  /** Positive is down. */
  onStep: (direction: 1 | -1) => void;
}

export const FineStepButtons = memo(function FineStepButtons({
  label,
  onStep,
}: FineStepButtonsProps): ReactElement {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <View style={layout.row}>
        <IconButton
          icon="chevron-up"
          label={`Move ${label.toLowerCase()} up`}
          isFilled
          onPress={() => onStep(-1)}
          style={layout.fill}
        />
        <IconButton
          icon="chevron-down"
          label={`Move ${label.toLowerCase()} down`}
          isFilled
          onPress={() => onStep(1)}
          style={layout.fill}
        />
      </View>
    </View>
  );
});
