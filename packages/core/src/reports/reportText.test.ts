import { describe, expect, it } from 'vitest';

import { formatReportText, parseReportText } from './reportText';

const PARAGRAPHS = [
  { heading: 'Kỹ thuật', prose: 'Giá nằm trên MA20.', items: ['MA20: 47.350', 'RSI (14): 61,2'] },
  { heading: 'Rủi ro cao', items: ['Thanh khoản thấp'] },
  { prose: '-2% là mức giảm nhẹ.', items: [] },
];
const TEXT = [
  '## Kỹ thuật\nGiá nằm trên MA20.\n- MA20: 47.350\n- RSI (14): 61,2',
  '## Rủi ro cao\n- Thanh khoản thấp',
  '-2% là mức giảm nhẹ.',
].join('\n\n');

describe('formatReportText', () => {
  it('writes headings, prose and items', () => {
    expect(formatReportText(PARAGRAPHS)).toBe(TEXT);
  });

  it.each([
    ['First.\n\nSecond.', 'First. Second.'],
    ['## Heading', 'Heading'],
    ['- First\n- Second', 'First - Second'],
  ])('keeps the prose %j on one plain line', (prose, expectedText) => {
    expect(formatReportText([{ prose, items: [] }])).toBe(expectedText);
  });
});

describe('parseReportText', () => {
  it('reads headings, prose and items', () => {
    expect(parseReportText(TEXT)).toEqual(PARAGRAPHS);
  });
});
