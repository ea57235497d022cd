import { describe, expect, it } from 'vitest';

import { redactQuestion } from './redactQuestion';

describe('redactQuestion', () => {
  it.each([
    ['Có nên giữ FPT không?', 'Bạn hỏi "Có nên giữ FPT không?" hôm nay.', 'Bạn hỏi "[…]?" hôm nay.'],
    ['co nen giu fpt khong', 'Về việc có nên giữ FPT không, ý kiến còn khác.', 'Về việc […], ý kiến còn khác.'],
    ['I owe my broker money. Is it safe?', 'As for "I owe my broker money", no.', 'As for "[…]", no.'],
    ['a b c d', 'A b c d, a b c d.', '[…], […].'],
    ['FPT?', 'FPT đang tăng.', 'FPT đang tăng.'],
    ['(.*) [ + ? \\', 'FPT đang tăng.', 'FPT đang tăng.'],
    [null, 'FPT đang tăng.', 'FPT đang tăng.'],
  ])('with the question %j converts %j to %j', (question, prose, expectedProse) => {
    expect(redactQuestion(prose, question)).toBe(expectedProse);
  });
});
