import { describe, expect, it } from 'vitest';

import { createTestRoleCard, TEST_COUNCIL_RESULT } from '../../testing/reportFixtures';
import { buildReportContent, type FinishedCouncil } from './buildReportContent';

const COUNCIL: FinishedCouncil = { ...TEST_COUNCIL_RESULT, locale: 'en' };

describe('buildReportContent', () => {
  it('writes each role with its dated evidence, then the risk frame and the disclaimer', () => {
    const card = createTestRoleCard({
      role: 'technical',
      stance: 'bullish',
      argument: 'Giá nằm trên MA20.',
      figures: [{ id: 'ma20', value: 47_350, date: '2026-02-27' }],
      headlines: [{ id: 'news', headline: 'FPT báo lãi', source: 'Báo Sáng', publishedAt: '2026-02-25T18:00:00Z' }],
    });

    const { body } = buildReportContent({
      ...COUNCIL,
      locale: 'vi',
      cards: [card],
      riskFrame: { level: 'high', keyRisks: ['Khối ngoại bán ròng'] },
      disclaimer: 'Chỉ để tham khảo.',
    });

    expect(body.split('\n')).toEqual([
      '## Kỹ thuật · Tích cực',
      'Giá nằm trên MA20.',
      '- MA20: 47.350 (27/02/2026)',
      '- FPT báo lãi (Báo Sáng, 26/02/2026)',
      '',
      '## Rủi ro cao',
      '- Khối ngoại bán ròng',
      '',
      'Chỉ để tham khảo.',
    ]);
  });

  it('uses the first two paragraphs as the preview', () => {
    expect(buildReportContent(COUNCIL).preview).toBe(
      '## Technical · Neutral\nThe price holds above MA20.\n\n## Fundamental · Neutral\nEarnings are steady.',
    );
  });

  it('leaves out a role that had no data', () => {
    const card = createTestRoleCard({ role: 'fundamental', stance: null, argument: 'I have no data.' });

    expect(buildReportContent({ ...COUNCIL, cards: [card] }).body).not.toContain('I have no data.');
  });
});
