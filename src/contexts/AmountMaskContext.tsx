import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { formatMaskedMoney, formatMoney } from '../utils/money';
import { MASKED_DIGITS } from '../utils/numbers';

const AmountMaskContext = createContext(false);

interface AmountMaskProviderProps {
  isMasked: boolean;
  children: ReactNode;
}

export function AmountMaskProvider({ isMasked, children }: AmountMaskProviderProps): ReactElement {
  return <AmountMaskContext value={isMasked}>{children}</AmountMaskContext>;
}

export function useIsAmountMasked(): boolean {
  return useContext(AmountMaskContext);
}

/** Returns a `formatMoney` that respects masking, for sentences, chart axes and accessibility labels. */
export function useMoneyFormatter(): typeof formatMoney {
  return useIsAmountMasked() ? formatMaskedMoney : formatMoney;
}

/** Returns a function that masks a formatted quantity or price, from which an amount could be derived. */
export function useFigureMask(): (figure: string) => string {
  const isMasked = useIsAmountMasked();
  return (figure) => (isMasked ? MASKED_DIGITS : figure);
}
