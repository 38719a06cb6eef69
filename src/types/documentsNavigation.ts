export type DocumentsStackParamList = {
  Documents: undefined;
};
