import { useCallback } from 'react';

import { useIsAmountMasked } from '../contexts/AmountMaskContext';
import { formatMoney } from '../utils/money';

export type SpokenMoneyFormatter = (amount: string | null) => string;

/** Returns a formatter for accessibility labels, in which a screen reader would spell out a mask's dots. */
export function useSpokenMoneyFormatter(currency: string): SpokenMoneyFormatter {
  const isMasked = useIsAmountMasked();
  return useCallback(
    (amount) => (isMasked ? 'amount hidden' : formatMoney(amount, currency)),
    [isMasked, currency],
  );
}
