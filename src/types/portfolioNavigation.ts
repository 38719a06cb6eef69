export type PortfolioStackParamList = {
  PortfolioDetail: { portfolioId: string };
  HoldingDetail: { portfolioId: string; positionId: string };
  Maturities: undefined;
};
