import { describe, expect, it } from 'vitest';

import { createSourceQuote } from '../../testing/marketFixtures';
import type { FeedState } from '../market/feedStates';
import { mergePoll, type PolledQuote } from './mergePoll';

const EMPTY_STATE: FeedState = { feedName: 'test', changeTime: 0, quotes: [] };
const FRIDAY_CLOSE = Date.parse('2026-02-27T15:00+07:00');

const parseMondayTime = (time: string) => Date.parse(`2026-03-02T${time}+07:00`);

function createPolledQuote(symbol: string, last: number, fields: Partial<PolledQuote> = {}): PolledQuote {
  return { quote: createSourceQuote({ symbol, last, asOf: 0 }), kind: 'stock', ...fields };
}

function applyPoll(state: FeedState, time: string, quotes: PolledQuote[], delayMin = 0) {
  return mergePoll(state, quotes, { time: parseMondayTime(time), delayMin, holidays: [] });
}

const STATE = applyPoll(EMPTY_STATE, '10:00', [createPolledQuote('AAA', 100), createPolledQuote('FPT', 200)]);

describe('mergePoll', () => {
  it('advances an unchanged quote when another price on the feed changed', () => {
    const { quotes } = applyPoll(STATE, '10:30', [createPolledQuote('AAA', 100), createPolledQuote('FPT', 201)]);

    expect(quotes[0]).toMatchObject({ symbol: 'AAA', asOf: parseMondayTime('10:30') });
  });

  it('advances nothing when no price on the feed changed', () => {
    expect(applyPoll(STATE, '10:30', [createPolledQuote('AAA', 100), createPolledQuote('FPT', 200)])).toEqual(STATE);
  });

  it('keeps the quote and asOf of a symbol that the poll lacks', () => {
    const { quotes } = applyPoll(STATE, '10:30', [createPolledQuote('FPT', 201)]);

    expect(quotes[0]).toMatchObject({ symbol: 'AAA', last: 100, asOf: parseMondayTime('10:00') });
  });

  it.each([
    ['stock', '10:30', 15, '10:15'],
    ['stock', '12:00', 0, '11:30'],
    ['index', '20:00', 15, '15:00'],
    ['crypto', '20:00', 0, '20:00'],
  ] as const)('stamps a %s polled at %s with delayMin %d as of %s', (kind, time, delayMin, expectedTime) => {
    const { quotes } = applyPoll(EMPTY_STATE, time, [createPolledQuote('X', 1, { kind })], delayMin);

    expect(quotes).toMatchObject([{ asOf: parseMondayTime(expectedTime), delayMin }]);
  });
});

describe('mergePoll with quotes derived from daily bars', () => {
  const mondayQuote = createPolledQuote('FPT', 200, { closeTime: parseMondayTime('15:00') });

  it("reports no trade for a stock without a bar on the feed's current day", () => {
    const fridayQuote = createPolledQuote('AAA', 100, { closeTime: FRIDAY_CLOSE });

    const { quotes } = applyPoll(EMPTY_STATE, '10:00', [fridayQuote, mondayQuote]);

    expect(quotes[0]).toMatchObject({ last: 0, volume: 0, previousClose: 100, asOf: parseMondayTime('10:00') });
  });

  it('keeps the last date of an index that has stopped', () => {
    const fridayQuote = createPolledQuote('HNXINDEX', 250, { kind: 'index', closeTime: FRIDAY_CLOSE });

    const { quotes } = applyPoll(EMPTY_STATE, '10:00', [fridayQuote, mondayQuote]);

    expect(quotes[0]).toMatchObject({ last: 250, asOf: FRIDAY_CLOSE });
  });

  it('does not present a feed with only old bars as current', () => {
    const { quotes } = applyPoll(EMPTY_STATE, '10:00', [createPolledQuote('AAA', 100, { closeTime: FRIDAY_CLOSE })]);

    expect(quotes).toMatchObject([{ last: 100, asOf: FRIDAY_CLOSE }]);
  });
});
