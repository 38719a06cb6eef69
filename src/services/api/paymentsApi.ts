import type { Dispatch, UnknownAction } from '@reduxjs/toolkit';

import { api, type Payment, type PaymentPage } from './api.generated';

interface PaymentRequest {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Payment }>;
}

/** Stores the payment that a mutation returns, so that the next screen draws without a request. */
function cacheReturnedPayment(_argument: unknown, { dispatch, queryFulfilled }: PaymentRequest): void {
  queryFulfilled.then(
    ({ data }) =>
      dispatch(api.util.upsertQueryEntries([{ endpointName: 'getPayment', arg: data.id, value: data }])),
    // The caller of the mutation shows its error.
    () => undefined,
  );
}

const paymentsApi = api
  .enhanceEndpoints({
    addTagTypes: ['Beneficiary', 'CashAccount', 'Payment', 'PaymentList'],
    endpoints: {
      listCashAccounts: { providesTags: ['CashAccount'] },
      getAvailableCash: { providesTags: ['CashAccount'] },
      listBeneficiaries: { providesTags: ['Beneficiary'] },
      createBeneficiary: { invalidatesTags: ['Beneficiary'] },
      updateBeneficiary: { invalidatesTags: ['Beneficiary'] },
      deleteBeneficiary: { invalidatesTags: ['Beneficiary'] },
      getPayment: { providesTags: ['Payment'] },
      createPayment: {
        onQueryStarted: cacheReturnedPayment,
        // A refusal can mean that the form's accounts, dates or beneficiaries are out of date.
        invalidatesTags: (_payment, error) => (error ? ['CashAccount', 'Beneficiary'] : []),
      },
      submitPayment: { onQueryStarted: cacheReturnedPayment },
      cancelPayment: {
        onQueryStarted: cacheReturnedPayment,
        invalidatesTags: (_payment, error) => (error ? ['Payment'] : ['CashAccount', 'PaymentList']),
      },
      markPaymentNoticeSeen: {
        onQueryStarted: (_dismissal, { dispatch }) => {
          dispatch(
            api.util.updateQueryData('getProfile', undefined, (profile) => ({
              ...profile,
              paymentNotice: null,
            })),
          );
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPaymentPages: build.infiniteQuery<PaymentPage, void, string | null>({
        query: ({ pageParam }) => ({ url: '/payments', params: { cursor: pageParam ?? undefined } }),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        providesTags: ['PaymentList'],
      }),
    }),
  });

export const {
  useCancelPaymentMutation,
  useCreateBeneficiaryMutation,
  useCreatePaymentMutation,
  useDeleteBeneficiaryMutation,
  useGetAvailableCashQuery,
  useGetPaymentQuery,
  useLazyGetAvailableCashQuery,
  useListBeneficiariesQuery,
  useListCashAccountsQuery,
  useListPaymentPagesInfiniteQuery,
  useMarkPaymentNoticeSeenMutation,
  useSubmitPaymentMutation,
  useUpdateBeneficiaryMutation,
} = paymentsApi;

/** Dispatched by Review, not by the mutation, because a status check can also report the submission. */
export function invalidateAfterSubmission(): UnknownAction {
  return paymentsApi.util.invalidateTags(['Beneficiary', 'CashAccount', 'PaymentList']);
}
