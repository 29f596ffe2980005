import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import {
  formatLoadFigures,
  formatLoadName,
  formatMuzzleVelocity,
  getCartridgeLabel,
} from '../../../domain/loads/formatLoad';
import {
  isCustomLoad,
  LOAD_LIMITS,
  resolveMuzzleVelocity,
  type Load,
} from '../../../domain/loads/load';
import type { RifleDraft } from '../../../domain/rifles/rifleDraft';

import { isDraftBlank, parseDraft } from '../../../domain/validation/drafts';
import { useUnits } from '../../../state/hooks';
import { FieldRow } from '../../../ui/form/FieldRow';
import { VelocityField } from '../../../ui/form/fields';
import { layout } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useDraftLoad, useRifleEditor } from '../rifleEditorContext';

const CONFIRM_ZERO_ADVICE = 'A new load shoots to a new point: confirm the zero on paper.';

function LoadButton({ load, onPress }: { load: Load | null; onPress: () => void }): ReactElement {
  const units = useUnits();
  const { fieldState } = useController<RifleDraft>({ name: 'loadRef' });
  const cartridgeLine = load && !isCustomLoad(load) ? `${getCartridgeLabel(load)}\n` : '';
  const subtitle = load
    ? cartridgeLine + formatLoadFigures(load, units)
    : 'Factory ammunition, or your own';
  return (
    <ListRow
      icon={load ? undefined : 'magnify'}
      title={load ? formatLoadName(load, units) : 'Choose a load'}
      subtitle={subtitle}
      accessibilityHint="Opens the load picker"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.loadButton,
        !load && styles.emptyLoadButton,
        fieldState.invalid && styles.invalid,
      ]}
    />
  );
}

function VelocityInUse({ load }: { load: Load }): ReactElement | null {
  const units = useUnits();
  const draft = useWatch<RifleDraft, 'measuredMvFps'>({ name: 'measuredMvFps' });
  const measuredMvFps = parseDraft(draft, LOAD_LIMITS.mvFps);
  if (measuredMvFps === null && !isDraftBlank(draft)) return null;
  return (
    <Text variant="caption">{`In use: ${formatMuzzleVelocity(resolveMuzzleVelocity(load, measuredMvFps), units)}`}</Text>
  );
}

export function LoadSection({ onChooseLoad }: { onChooseLoad: () => void }): ReactElement {
  const { loadChangeNotice } = useRifleEditor();
  const load = useDraftLoad();
  const clearedText = loadChangeNotice?.wasVelocityCleared
    ? 'The measured velocity was cleared. '
    : '';
  return (
    <Section title="Load">
      <FieldRow<RifleDraft> names={['loadRef']}>
        <LoadButton load={load} onPress={onChooseLoad} />
      </FieldRow>
      {loadChangeNotice && <Notice tone="info" message={clearedText + CONFIRM_ZERO_ADVICE} />}
      <VelocityField<RifleDraft>
        name="measuredMvFps"
        label="Muzzle velocity"
        placeholder="If you measured it"
      />
      {load && <VelocityInUse load={load} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  loadButton: {
    ...layout.panel,
    flex: 1,
    minHeight: 68,
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  emptyLoadButton: { backgroundColor: colors.surfaceRaised, borderColor: colors.textMuted },
  invalid: { borderColor: colors.error },
});
