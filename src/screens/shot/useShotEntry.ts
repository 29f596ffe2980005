import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { applyKey, type KeypadKey } from '../../domain/shot/keypadEntry';
import type { ShotInput } from '../../domain/shot/shot';
import { convertToDisplay, convertToStored } from '../../domain/units/units';
import { useAppStore, useUnits } from '../../state/hooks';

export type ShotField = 'range' | 'angle' | 'wind';

const MAX_DIGIT_COUNTS: Record<ShotField, number> = { range: 4, angle: 2, wind: 2 };

export interface ShotEntry extends ShotInput {
  /** The field that the keypad edits. */
  field: ShotField;
  /** Also known while the angle is 0, so that the direction can be chosen before the number. */
  isUphill: boolean;
  selectField: (field: ShotField) => void;
  pressKey: (key: KeypadKey) => void;
  stepRange: (delta: number) => void;
  setLookAngle: (lookAngleDeg: number) => void;
  setIsUphill: (isUphill: boolean) => void;
  setWindClockHour: (clockHour: number) => void;
  clearField: (field: ShotField) => void;
}

/** The inputs of one shot. The angle resets when the screen is left; the wind outlives it. */
export function useShotEntry(initialRange: number): ShotEntry {
  const store = useAppStore();
  const units = useUnits();
  const lookAngleDeg = useStore(store.lookAngleDeg.store);
  const wind = useStore(store.wind.store);
  const [range, setRange] = useState(initialRange);
  const [field, setField] = useState<ShotField>('range');
  const [isFirstKey, setIsFirstKey] = useState(true);
  const [isUphill, setIsUphill] = useState(false);

  useEffect(() => store.lookAngleDeg.resetValue, [store]);

  const setAngle = (magnitudeDeg: number, isUp: boolean): void =>
    store.lookAngleDeg.setValue(isUp ? magnitudeDeg : 0 - magnitudeDeg);

  // Each field as the whole, unsigned number that the keypad edits.
  const values: Record<ShotField, number> = {
    range,
    angle: Math.abs(lookAngleDeg),
    wind: Math.round(convertToDisplay(wind.speedMph, units.windSpeed)),
  };
  const setters: Record<ShotField, (value: number) => void> = {
    range: setRange,
    angle: (magnitudeDeg) => setAngle(magnitudeDeg, isUphill),
    wind: (speed) =>
      store.wind.setValue({ ...wind, speedMph: convertToStored(speed, units.windSpeed) }),
  };

  function selectField(nextField: ShotField): void {
    setField(nextField);
    setIsFirstKey(true);
  }

  return {
    range,
    lookAngleDeg,
    wind,
    field,
    isUphill,
    selectField,
    pressKey(key) {
      setters[field](
        applyKey(values[field], key, { maxDigitCount: MAX_DIGIT_COUNTS[field], isFirstKey }),
      );
      setIsFirstKey(false);
    },
    stepRange(delta) {
      setRange(Math.max(0, range + delta));
      setIsFirstKey(true);
    },
    setLookAngle(angleDeg) {
      setIsUphill(angleDeg > 0);
      store.lookAngleDeg.setValue(angleDeg);
      setIsFirstKey(true);
    },
    setIsUphill(isUp) {
      setIsUphill(isUp);
      setAngle(values.angle, isUp);
    },
    setWindClockHour: (clockHour) => store.wind.setValue({ ...wind, clockHour }),
    clearField(clearedField) {
      setters[clearedField](0);
      selectField('range');
    },
  };
}
