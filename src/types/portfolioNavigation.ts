export type PortfolioStackParamList = {
  PortfolioDetail: { portfolioId: string };
  HoldingDetail: { portfolioId: string; instrumentId: string };
  Maturities: undefined;
};
