import { useIsAmountMasked } from '../../../contexts/AmountMaskContext';
import type { Transaction } from '../../../services/api/api.generated';
import { maskNumbers } from '../../../utils/numbers';
import { TRANSACTION_TYPES } from './transactionTypes';

/** Returns a transaction's title and description. The booking system's description can quote an amount. */
export function useTransactionTexts(transaction: Transaction): { title: string; description: string | null } {
  const isMasked = useIsAmountMasked();
  const description =
    isMasked && transaction.description !== null
      ? maskNumbers(transaction.description)
      : transaction.description;
  const title = transaction.instrumentName ?? description ?? TRANSACTION_TYPES[transaction.type].label;
  return { title, description };
}
