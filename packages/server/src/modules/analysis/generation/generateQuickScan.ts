import { z } from 'zod';

import { DISCLAIMER, type QuickScanResult } from '@phin/core';

import { splitSentences } from '../validation/sentences';
import { generateOutput, type GenerationContext } from './generateOutput';
import { createProseSchema } from './proseSchema';
import { COMMON_FIGURE_IDS, TECHNICAL_FIGURE_IDS } from './roleDefinitions';

const MAX_FIELD_LENGTH = 400;

function extractFirstSentence(text: string): string {
  const [sentence = ''] = splitSentences(text);
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}

function createSentenceSchema(topic: string): z.ZodString {
  return createProseSchema(`One sentence on ${topic}`, MAX_FIELD_LENGTH);
}

/** One field per sentence, so that the summary always has three. */
const outputSchema = z.object({
  trend: createSentenceSchema('the trend and the price against its moving averages'),
  momentum: createSentenceSchema('RSI'),
  levels: createSentenceSchema('support and resistance'),
});

export async function generateQuickScan(context: GenerationContext): Promise<QuickScanResult> {
  const { asset, technicals } = context.snapshot;
  const { output } = await generateOutput(context, {
    name: 'quick_scan',
    instructions: 'Summarize the technical picture of the asset in three sentences.',
    figureIds: [...COMMON_FIGURE_IDS, ...TECHNICAL_FIGURE_IDS],
    outputSchema,
    getProse: (sentences) => Object.values(sentences),
  });
  return {
    ...technicals,
    asset: { kind: asset.kind, currency: asset.currency },
    summary: [output.trend, output.momentum, output.levels].map(extractFirstSentence).join(' '),
    disclaimer: DISCLAIMER[context.locale],
  };
}
