import type { Card } from '../../domain/card/buildCard';
import { useSnapshot } from '../../state/hooks';

/** For screens that open from a card. No rifle can be deleted while one of them is open. */
export function useActiveCard(): Card {
  const card = useSnapshot((snapshot) => snapshot.card);
  if (!card) throw new Error('useActiveCard was called without an active rifle');
  return card;
}
