export type PaymentsStackParamList = {
  Payments: undefined;
  PaymentDetail: { paymentId: string };
  PaymentForm: undefined;
};
