import type { PortfolioStackParamList } from './portfolioNavigation';

export type DashboardStackParamList = PortfolioStackParamList & {
  Dashboard: undefined;
  Performance: undefined;
};
