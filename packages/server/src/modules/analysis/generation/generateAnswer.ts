import { z } from 'zod';

import type { CouncilAnswer, RoleCard } from '@phin/core';

import { generateOutput, type GenerationContext } from './generateOutput';
import { createProseSchema } from './proseSchema';
import { ANSWER_FIGURE_IDS, COMMON_FIGURE_IDS, DEBATE_FIGURE_IDS } from './roleDefinitions';

/** The Moderator rates the risk in a parallel call, so a rating here could contradict it. */
const INSTRUCTIONS = [
  'A council has debated one asset. Answer the reader\'s "question" from the "debate" and the figures.',
  'If it asks what to do, describe what speaks for each side and leave the decision to the reader.',
  'Say so if the data cannot answer it. Do not rate the overall risk.',
].join(' ');

const outputSchema = z.object({ answer: createProseSchema('Three to five sentences, at most 100 words', 1_200) });

/** The only model call that receives the question. Returns undefined, without a call, when the run has none. */
export async function generateAnswer(
  context: GenerationContext,
  earlierCards: readonly RoleCard[],
): Promise<CouncilAnswer | undefined> {
  const { question } = context;
  if (question === null) return undefined;

  const { output, citedFigures } = await generateOutput(context, {
    name: 'answer',
    instructions: INSTRUCTIONS,
    figureIds: [...COMMON_FIGURE_IDS, ...DEBATE_FIGURE_IDS, ...ANSWER_FIGURE_IDS],
    earlierCards,
    question,
    outputSchema,
    getProse: ({ answer }) => [answer],
  });
  return { text: output.answer, figures: citedFigures };
}
