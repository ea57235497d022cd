import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import { createRunRoute, getRunRoute, STANDARD_RUN_COSTS, type Run, type RunRequest } from '@phin/core';

import type { ChatModel, ChatRequest } from '../adapters/model/chatModel';
import type { GenerationContext } from '../modules/analysis/generation/generateOutput';
import { calculatePriceFigures } from '../modules/analysis/snapshot/priceFigures';
import type { RunSnapshot } from '../modules/analysis/snapshot/snapshot';
import { calculateTechnicals } from '../modules/analysis/snapshot/technicals';
import { addTestAssets, createDailyCandles, type TestAsset } from './marketFixtures';
import type { TestClient } from './testClient';
import { createTestServer, type TestServer } from './testServer';

export interface TestModel extends ChatModel {
  requests: ChatRequest[];
}

type OutputFields = Record<string, unknown>;

/** Sixty closes in an uptrend that ends at 26,400, with a swing low at 24,900 and a swing high at 27,000. */
const TEST_CLOSES = [
  ...Array.from({ length: 51 }, (_, index) => 22_000 + index * 100),
  ...[26_000, 25_500, 25_200, 24_900, 25_200, 25_500, 25_700, 25_900, 26_400],
];

/** A stock with enough history for a run. */
export const ANALYZABLE_ASSET: TestAsset = { symbol: 'HPG', dailyCandles: createDailyCandles(TEST_CLOSES) };

const TEST_SENTENCE = 'Thanh khoản ổn định.';

function createValidOutput({ outputSchema }: ChatRequest): OutputFields {
  const properties = outputSchema.schema.properties as Record<string, { type: string; enum?: string[] }>;
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => [
      name,
      property.type === 'array' ? [TEST_SENTENCE] : (property.enum?.[0] ?? TEST_SENTENCE),
    ]),
  );
}

/** A model that returns a valid output for any task. `getFields` can replace fields, delay the answer or throw. */
export function createTestModel(
  getFields: (request: ChatRequest) => OutputFields | Promise<OutputFields> = () => ({}),
): TestModel {
  const requests: ChatRequest[] = [];
  return {
    requests,
    async completeChat(request) {
      requests.push(request);
      return JSON.stringify({ ...createValidOutput(request), ...(await getFields(request)) });
    },
  };
}

/** For generating without a database. The snapshot has only the price figures of `ANALYZABLE_ASSET`. */
export function createGenerationContext(chatModel: ChatModel, overrides: Partial<RunSnapshot> = {}): GenerationContext {
  const candles = createDailyCandles(TEST_CLOSES);
  const technicals = calculateTechnicals(candles);
  const snapshot: RunSnapshot = {
    asset: {
      symbol: 'HPG',
      name: 'Hòa Phát',
      nameEn: null,
      kind: 'stock',
      currency: 'VND',
      sector: null,
      sectorEn: null,
    },
    technicals,
    figures: calculatePriceFigures(candles, technicals),
    headlines: [],
    ...overrides,
  };
  return { snapshot, question: null, locale: 'vi', chatModel, priority: 0, signal: new AbortController().signal };
}

/** Starts a server that lists `ANALYZABLE_ASSET`. */
export async function createRunServer(
  chatModel: ChatModel | null = createTestModel(),
  runTimeoutMs = 180_000,
): Promise<TestServer> {
  const server = await createTestServer({ chatModel, runTimeoutMs });
  await addTestAssets(server, [ANALYZABLE_ASSET]);
  return server;
}

/** Defaults to a Quick Scan of `ANALYZABLE_ASSET` at the standard cost. */
export function createRunRequest(overrides: Partial<RunRequest> = {}): RunRequest {
  const { kind = 'quick_scan' } = overrides;
  return {
    id: randomUUID(),
    symbol: ANALYZABLE_ASSET.symbol,
    kind,
    expectedCost: STANDARD_RUN_COSTS[kind],
    ...overrides,
  };
}

export function waitForRunEnd(user: TestClient, runId: string): Promise<Run> {
  return vi.waitUntil(
    async () => {
      const run = await user.callRoute(getRunRoute, { params: { id: runId } });
      return run.status !== 'pending' && run;
    },
    { timeout: 30_000, interval: 25 },
  );
}

/** Starts a run and returns it once it is done or failed. */
export async function finishTestRun(user: TestClient, overrides: Partial<RunRequest> = {}): Promise<Run> {
  const run = await user.callRoute(createRunRoute, { body: createRunRequest(overrides) });
  return waitForRunEnd(user, run.id);
}
