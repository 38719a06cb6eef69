export type PaymentsStackParamList = {
  Payments: undefined;
  PaymentDetail: { paymentId: string };
  /** `sourcePaymentId` is an earlier payment whose details fill the form. */
  PaymentForm: { sourcePaymentId: string } | undefined;
  PaymentReview: { paymentId: string };
  PaymentResult: { paymentId: string };
  Beneficiaries: undefined;
  BeneficiaryForm: { beneficiaryId: string } | undefined;
};
