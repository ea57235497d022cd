export interface ResearchTables {
  foreignFlows: {
    symbol: string;
    date: string;
    buyVolume: number;
    sellVolume: number;
    buyValue: number;
    sellValue: number;
  };
  /** `month` is the first day of the month whose closing position the fund disclosed. */
  fundHoldings: {
    symbol: string;
    fund: string;
    month: string;
    fundName: string;
    weightPct: number;
    value: number | null;
    quantity: number | null;
  };
  /** Ratios are fractions: 0.25 is 25%. */
  fundamentals: {
    symbol: string;
    periodEnd: string | null;
    epsTtm: number | null;
    bvps: number | null;
    roe: number | null;
    roa: number | null;
    debtToEquity: number | null;
    dividendYield: number | null;
    revenueGrowthYoy: number | null;
    profitGrowthYoy: number | null;
  };
}
