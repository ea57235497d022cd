import { describe, expect, it, vi } from 'vitest';

import type { ChatModel } from '../../../adapters/model/chatModel';
import { createGenerationContext } from '../../../testing/runFixtures';
import { InvalidOutputError } from './generateOutput';
import { generateQuickScan } from './generateQuickScan';

const OUTPUT = { trend: 'Giá tăng.', momentum: 'RSI tốt.', levels: 'Hỗ trợ ở 24.900.' };
const SUMMARY = 'Giá tăng. RSI tốt. Hỗ trợ ở 24.900.';

function createContent(fields: object = {}) {
  return JSON.stringify({ ...OUTPUT, ...fields });
}

function startScan(firstContent: string, retryContent = firstContent) {
  const completeChat = vi
    .fn<ChatModel['completeChat']>()
    .mockResolvedValueOnce(firstContent)
    .mockResolvedValue(retryContent);
  return { completeChat, result: generateQuickScan(createGenerationContext({ completeChat })) };
}

describe('generateQuickScan', () => {
  it.each([
    ['a code fence', `\`\`\`json\n${createContent()}\n\`\`\``],
    ['a fourth sentence', createContent({ trend: 'Giá tăng. Rất tốt.' })],
    ['a missing full stop', createContent({ trend: 'Giá tăng' })],
    ['Markdown and control characters', createContent({ trend: '**Giá**\u0000\n tăng.' })],
    ['decomposed accents', createContent().normalize('NFD')],
  ])('returns three plain sentences from an output with %s', async (_description, content) => {
    expect(await startScan(content).result).toMatchObject({ summary: SUMMARY });
  });

  it('takes no figure from the output', async () => {
    expect(await startScan(createContent({ support: 21_300 })).result).toMatchObject({ support: 24_900 });
  });

  it('returns the retry of an invalid output', async () => {
    const { result } = startScan(createContent({ levels: 'Hỗ trợ ở 21.300.' }), createContent());

    expect(await result).toMatchObject({ summary: SUMMARY });
  });

  it('names the problem in the prompt of the retry', async () => {
    const { completeChat, result } = startScan(createContent({ levels: 'Hỗ trợ ở 21.300.' }), createContent());

    await result;

    expect(completeChat.mock.calls[1]?.[0].systemPrompt).toContain('"21.300" does not match');
  });

  it.each([
    ['text that is not JSON', 'Giá tăng.'],
    ['a missing field', createContent({ levels: undefined })],
    ['an empty field', createContent({ levels: ' ' })],
    ['a field of 401 characters', createContent({ levels: 'a'.repeat(401) })],
    ['an invented figure in a second sentence', createContent({ trend: 'Giá tăng. Hỗ trợ ở 21.300.' })],
    ['an order', createContent({ levels: 'Nên mua.' })],
  ])('fails after two outputs with %s', async (_description, content) => {
    const { completeChat, result } = startScan(content);

    await expect(result).rejects.toThrow(InvalidOutputError);
    expect(completeChat).toHaveBeenCalledTimes(2);
  });
});
