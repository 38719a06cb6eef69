import { skipToken } from '@reduxjs/toolkit/query';

import type { Beneficiary, CashAccount, CashAccountList, Payment } from '../../../services/api/api.generated';
import {
  useGetPaymentQuery,
  useListBeneficiariesQuery,
  useListCashAccountsQuery,
} from '../../../services/api/paymentsApi';
import type { QueryResult } from '../../../types/queryResult';

export interface PaymentFormData extends Omit<CashAccountList, 'items'> {
  accounts: CashAccount[];
  beneficiaries: Beneficiary[];
  /** The payment that "Pay again" repeats, or a refused draft to edit. */
  sourcePayment?: Payment;
}

/** Loads everything that the form starts from, and presents it as one query. */
export function usePaymentFormData(sourcePaymentId: string | undefined): QueryResult<PaymentFormData> {
  const accountQuery = useListCashAccountsQuery(undefined, { refetchOnMountOrArgChange: true });
  const beneficiaryQuery = useListBeneficiariesQuery(undefined, { refetchOnMountOrArgChange: true });
  const paymentQuery = useGetPaymentQuery(sourcePaymentId ?? skipToken);
  const queries = [accountQuery, beneficiaryQuery, ...(sourcePaymentId ? [paymentQuery] : [])];

  function combineData(): PaymentFormData | undefined {
    if (!accountQuery.data || !beneficiaryQuery.data || (sourcePaymentId && !paymentQuery.data))
      return undefined;
    const { items: accounts, ...dateRange } = accountQuery.data;
    return {
      ...dateRange,
      accounts,
      beneficiaries: beneficiaryQuery.data.items,
      sourcePayment: paymentQuery.data,
    };
  }

  const data = combineData();
  return {
    data,
    currentData: data,
    error: queries.find(({ error }) => error)?.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
