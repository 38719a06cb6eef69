import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { formatMaskedMoney, formatMoney } from '../utils/money';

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
