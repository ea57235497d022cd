import type { DebaterRole, FigureId, SpecialistRole, Stance } from '@phin/core';

/** Every Council role receives these. */
export const COMMON_FIGURE_IDS: FigureId[] = ['close', 'change1d', 'change20d'];

/** The second and third stages receive these, besides the numbers in the earlier arguments. */
export const DEBATE_FIGURE_IDS: FigureId[] = [
  'rsi',
  'support',
  'resistance',
  'high52wDistance',
  'volatility',
  'maxDrawdown',
  'averageTradedValue',
  'foreignNet20d',
  'profitGrowth',
  'pe',
  'sectorPe',
];

/** The answer to the question also receives these, since no earlier stage knew what it would need. */
export const ANSWER_FIGURE_IDS: FigureId[] = ['ma20', 'ma50', 'ma20Distance', 'pb', 'sectorPb', 'roe', 'dividendYield'];

export const TECHNICAL_FIGURE_IDS: FigureId[] = [
  'ma20',
  'ma50',
  'ma200',
  'ma20Distance',
  'ma50Distance',
  'rsi',
  'support',
  'resistance',
  'supportDistance',
  'resistanceDistance',
];

interface SpecialistDefinition {
  instructions: string;
  /** A specialist with none of these figures has no data, and the model is not called for it. */
  figureIds: FigureId[];
}

export const SPECIALISTS: Record<SpecialistRole, SpecialistDefinition> = {
  technical: {
    instructions: 'Assess the trend, the momentum and the nearest support and resistance.',
    figureIds: TECHNICAL_FIGURE_IDS,
  },
  fundamental: {
    instructions: "Assess the company's profitability, growth and leverage. High leverage is normal for a bank.",
    figureIds: ['eps', 'roe', 'roa', 'debtToEquity', 'revenueGrowth', 'profitGrowth'],
  },
  valuation: {
    instructions: 'Assess how expensive the asset is against its sector and against its own price history.',
    figureIds: ['pe', 'pb', 'sectorPe', 'sectorPb', 'dividendYield', 'high52w', 'low52w', 'ma200Distance'],
  },
  sector: {
    instructions:
      "Compare the stock with its sector peers: the day's move, the sector's breadth and its profitability.",
    figureIds: ['sectorChange1d', 'sectorGainerCount', 'sectorLoserCount', 'sectorRoe', 'sectorPe'],
  },
  macro: {
    instructions: 'Assess the market backdrop from the benchmarks. You have no interest rate or economic data.',
    figureIds: ['vnindexChange20d', 'goldChange20d', 'oilChange20d', 'bitcoinChange20d'],
  },
  flow: {
    instructions: 'Assess trading volume, foreign net buying (positive) or selling (negative), and fund holdings.',
    figureIds: [
      'averageVolume',
      'volumeRatio',
      'foreignNet1d',
      'foreignNet5d',
      'foreignNet20d',
      'fundCount',
      'fundIncreaseCount',
      'fundDecreaseCount',
    ],
  },
  sentiment: {
    instructions: 'Assess the mood from the headlines and the recent momentum. Without headlines, say so.',
    figureIds: ['change5d', 'rsi'],
  },
  risk: {
    instructions: 'Assess volatility, drawdown, liquidity and the distance to support.',
    figureIds: ['volatility', 'maxDrawdown', 'averageTradedValue', 'support', 'supportDistance', 'high52wDistance'],
  },
};

export const DEBATERS: Record<DebaterRole, { instructions: string; stances: readonly Stance[] }> = {
  bull: { instructions: 'Make the strongest honest case for a higher price.', stances: ['bullish'] },
  bear: { instructions: 'Make the strongest honest case for a lower price.', stances: ['bearish'] },
  contrarian: {
    instructions: 'Challenge the view that most specialists share, and name what they may have overlooked.',
    stances: ['bullish', 'neutral', 'bearish'],
  },
};
