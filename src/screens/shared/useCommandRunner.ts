import { useCallback } from 'react';

import type { CommandResult } from '../../state/commands';
import { useSnackbar } from '../../ui/Snackbar';

/** For commands outside a form: shows a failure's message, and resolves to whether it succeeded. */
export function useCommandRunner(): (pendingResult: CommandResult) => Promise<boolean> {
  const showMessage = useSnackbar();
  return useCallback(
    async (pendingResult) => {
      const result = await pendingResult;
      if (!result.ok) showMessage(result.message);
      return result.ok;
    },
    [showMessage],
  );
}
