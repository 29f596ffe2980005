import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { RIFLE_LIMIT_MESSAGE } from '../../domain/data/updates';
import { MAX_RIFLE_COUNT } from '../../domain/rifles/rifle';
import { useSnapshot } from '../../state/hooks';
import { useSnackbar } from '../../ui/Snackbar';

/** Opens the form for a new rifle, or a copy of `copiedRifleId`. At the limit it refuses before any typing. */
export function useAddRifle(): (copiedRifleId?: string) => void {
  const navigation = useNavigation();
  const showMessage = useSnackbar();
  const isAtLimit = useSnapshot(({ data }) => data.rifles.length >= MAX_RIFLE_COUNT);
  return useCallback(
    (copiedRifleId) => {
      if (isAtLimit) showMessage(RIFLE_LIMIT_MESSAGE);
      else navigation.navigate('RifleEditor', { rifleId: copiedRifleId, isCopy: true });
    },
    [isAtLimit, navigation, showMessage],
  );
}
