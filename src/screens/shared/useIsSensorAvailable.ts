import { useEffect, useState } from 'react';

interface OptionalSensor {
  isAvailable(): Promise<boolean>;
}

/** False until the phone has confirmed that it has `sensor`. */
export function useIsSensorAvailable(sensor: OptionalSensor): boolean {
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    sensor.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [sensor]);
  return isAvailable;
}
