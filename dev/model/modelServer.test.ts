import { describe, expect, it, onTestFinished } from 'vitest';

import { FIGURE_IDS, LOCALES, type Locale, type PriceUnit } from '@phin/core';
import { createChatModel } from '@phin/server/adapters/model/createChatModel';
import { generateCouncil } from '@phin/server/modules/analysis/generation/generateCouncil';
import type { GenerationContext } from '@phin/server/modules/analysis/generation/generateOutput';
import { generateQuickScan } from '@phin/server/modules/analysis/generation/generateQuickScan';
import { calculatePriceFigures } from '@phin/server/modules/analysis/snapshot/priceFigures';
import { calculateTechnicals } from '@phin/server/modules/analysis/snapshot/technicals';
import { createDailyCandles } from '@phin/server/testing/marketFixtures';

import { startModelServer } from './modelServer';

interface Scenario extends PriceUnit {
  firstClose: number;
  dailyStep: number;
  /** The value of every figure that does not come from the candles. */
  otherValue?: number;
}

const RISING_STOCK: Scenario = { kind: 'stock', currency: 'VND', firstClose: 20_000, dailyStep: 100, otherValue: 21 };

const SCENARIOS: [string, Scenario][] = [
  ['a rising stock', RISING_STOCK],
  ['a falling stock with losses', { ...RISING_STOCK, dailyStep: -100, otherValue: -34 }],
  ['a stock without trades', { ...RISING_STOCK, firstClose: 900, dailyStep: 0, otherValue: 0 }],
  ['an index', { kind: 'index', currency: 'VND', firstClose: 1_250.45, dailyStep: 1.5 }],
  ['a coin with a tiny price', { kind: 'crypto', currency: 'USD', firstClose: 0.0000021, dailyStep: 1e-8 }],
  ['a commodity below zero', { kind: 'commodity', currency: 'USD', firstClose: 21.37, dailyStep: -1 }],
];

async function connectModel({ firstClose, dailyStep, otherValue, ...priceUnit }: Scenario, locale: Locale) {
  const server = await startModelServer();
  onTestFinished(() => server.close());
  const candles = createDailyCandles(Array.from({ length: 60 }, (_, index) => firstClose + index * dailyStep));
  const technicals = calculateTechnicals(candles);
  const otherFigures = otherValue === undefined ? [] : FIGURE_IDS.map((id) => ({ id, value: otherValue, date: null }));
  const context: GenerationContext = {
    snapshot: {
      asset: { ...priceUnit, symbol: 'ABC', name: 'ABC', nameEn: null, sector: 'Thép', sectorEn: 'Steel' },
      technicals,
      figures: [...calculatePriceFigures(candles, technicals), ...otherFigures],
      headlines: [],
    },
    question: 'What is the biggest risk?',
    locale,
    chatModel: createChatModel({ baseUrl: server.baseUrl, model: 'stand-in', maxConcurrency: 16 }),
    priority: 0,
    signal: new AbortController().signal,
  };
  return { server, context };
}

describe.each(LOCALES)('in %s', (locale) => {
  it.each(SCENARIOS)('writes a Council that passes validation for %s', async (_description, scenario) => {
    const { context } = await connectModel(scenario, locale);

    const { cards } = await generateCouncil(context);

    expect(cards).toHaveLength(12);
  });
});

it('writes a Quick Scan from the figures in the prompt', async () => {
  const { context } = await connectModel(RISING_STOCK, 'en');

  const { summary } = await generateQuickScan(context);

  expect(summary).toMatch(/25,900.*overbought.*24,000/);
});

it.each([
  ['Xu hướng có bền không?', 'MA20'],
  ['Giá đang đắt hay rẻ?', 'P/E'],
  ['Ngành thép đã phục hồi chưa?', 'Lợi nhuận'],
])('answers "%s" with a sentence on %s', async (question, expectedSubject) => {
  const { context } = await connectModel(RISING_STOCK, 'vi');

  const { answer } = await generateCouncil({ ...context, question });

  expect(answer?.text).toMatch(new RegExp(expectedSubject, 'i'));
});

it.each([
  ['fail', 'ChatModelError'],
  ['invalid', 'InvalidOutputError'],
] as const)('with the behavior "%s" causes a %s', async (behavior, expectedName) => {
  const { server, context } = await connectModel(RISING_STOCK, 'vi');

  server.setBehavior(behavior);

  await expect(generateQuickScan(context)).rejects.toMatchObject({ name: expectedName });
});

it('with the behavior "hang" does not respond before the deadline', async () => {
  const { server, context } = await connectModel(RISING_STOCK, 'vi');
  server.setBehavior('hang');

  const scan = generateQuickScan({ ...context, signal: AbortSignal.timeout(300) });

  await expect(scan).rejects.toMatchObject({ name: 'TimeoutError' });
});
