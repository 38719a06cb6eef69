export type DashboardStackParamList = {
  Dashboard: undefined;
};
