import { useRef, useState } from 'react';

import { useServices } from '../../state/hooks';

interface DeviceAction<Name> {
  /** The action in progress. */
  pendingName: Name | null;
  error: string | null;
  /** Ignored while another runs. `action` may resolve to an error; `failureMessage` is for a rejection. */
  runAction: (
    name: Name,
    failureMessage: string,
    action: () => Promise<string | null | void>,
  ) => Promise<void>;
}

/** Runs one system dialog or sensor read at a time, and holds its error for display. */
export function useDeviceAction<Name extends string>(): DeviceAction<Name> {
  const { system } = useServices();
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  const runAction: DeviceAction<Name>['runAction'] = async (name, failureMessage, action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingName(name);
    setError(null);
    try {
      setError((await action()) ?? null);
    } catch (cause) {
      system.logError(`Device action "${name}" failed`, cause);
      setError(failureMessage);
    }
    isRunningRef.current = false;
    setPendingName(null);
  };
  return { pendingName, error, runAction };
}
