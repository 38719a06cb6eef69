export type PaymentsStackParamList = {
  Payments: undefined;
};
