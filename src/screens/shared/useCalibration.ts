import { useWindowDimensions } from 'react-native';

import { isCalibrationCurrent, type Calibration } from '../../domain/ruler/calibration';
import { useServices, useSnapshot } from '../../state/hooks';

interface CalibrationStatus {
  /** Null unless it was made on the screen as it is now. */
  calibration: Calibration | null;
  hasScreenChanged: boolean;
}

export function useCalibration(): CalibrationStatus {
  const { system } = useServices();
  const stored = useSnapshot(({ data }) => data.settings.calibration);
  // Re-renders when the display size changes.
  useWindowDimensions();
  const isCurrent = stored !== null && isCalibrationCurrent(stored, system.getScreenMetrics());
  return {
    calibration: isCurrent ? stored : null,
    hasScreenChanged: stored !== null && !isCurrent,
  };
}
