import { z } from 'zod';

import {
  ROLE_NAMES,
  STANCES,
  type CouncilRole,
  type DebaterRole,
  type Locale,
  type RiskFrame,
  type RoleCard,
  type SpecialistRole,
  type Stance,
  type Trend,
} from '@phin/core';

import { selectFigures } from '../snapshot/snapshot';
import type { ModelTask } from './buildPrompts';
import { generateOutput, type GenerationContext } from './generateOutput';
import { createProseSchema } from './proseSchema';
import { getAllowedRiskLevels } from './riskLevels';
import { COMMON_FIGURE_IDS, DEBATE_FIGURE_IDS, DEBATERS, SPECIALISTS } from './roleDefinitions';

const MAX_KEY_RISK_COUNT = 4;

const NO_DATA_ARGUMENTS: Record<Locale, string> = {
  vi: 'Không có dữ liệu về tài sản này cho góc nhìn của tôi, nên tôi không đưa ra nhận định.',
  en: 'There is no data on this asset in my field, so I give no view.',
};

/** The Technical role cannot take the side opposite to the computed trend. */
const TECHNICAL_STANCES: Record<Trend, readonly Stance[]> = {
  up: ['bullish', 'neutral'],
  down: ['neutral', 'bearish'],
  sideways: STANCES,
};

const argumentSchema = createProseSchema('Two or three sentences, at most 60 words, citing two to four figures', 800);

/** A card lists the figures that its text states or, when it states none, all that the role was given. */
async function generateCard<Output extends { argument: string; stance: Stance; respondsTo?: CouncilRole }>(
  context: GenerationContext,
  task: ModelTask<Output> & { name: CouncilRole },
): Promise<{ card: RoleCard; output: Output }> {
  const { output, citedFigures } = await generateOutput(context, {
    ...task,
    instructions: `You are the ${ROLE_NAMES[task.name].en} member of a council that debates one asset. ${task.instructions}`,
    figureIds: [...COMMON_FIGURE_IDS, ...task.figureIds],
  });
  const card = {
    role: task.name,
    stance: output.stance,
    argument: output.argument,
    respondsTo: output.respondsTo ?? null,
    figures: citedFigures.length > 0 ? citedFigures : selectFigures(context.snapshot, task.figureIds),
    headlines: [...(task.headlines ?? [])],
  };
  return { card, output };
}

export async function generateSpecialistCard(context: GenerationContext, role: SpecialistRole): Promise<RoleCard> {
  const { snapshot, locale } = context;
  if (selectFigures(snapshot, SPECIALISTS[role].figureIds).length === 0) {
    return { role, stance: null, argument: NO_DATA_ARGUMENTS[locale], respondsTo: null, figures: [], headlines: [] };
  }

  const stances = role === 'technical' ? TECHNICAL_STANCES[snapshot.technicals.trend] : STANCES;
  const { card } = await generateCard(context, {
    ...SPECIALISTS[role],
    name: role,
    headlines: role === 'sentiment' ? snapshot.headlines : undefined,
    outputSchema: z.object({ argument: argumentSchema, stance: z.enum(stances) }),
    getProse: ({ argument }) => [argument],
  });
  return card;
}

export async function generateDebaterCard(
  context: GenerationContext,
  role: DebaterRole,
  specialistCards: readonly RoleCard[],
): Promise<RoleCard> {
  const { instructions, stances } = DEBATERS[role];
  const { card } = await generateCard(context, {
    name: role,
    instructions: `${instructions} Answer one specialist in "debate", and call them by their "name".`,
    figureIds: DEBATE_FIGURE_IDS,
    earlierCards: specialistCards,
    outputSchema: z.object({
      respondsTo: z.enum(specialistCards.map((specialistCard) => specialistCard.role)),
      argument: argumentSchema,
      stance: z.enum(stances),
    }),
    getProse: ({ argument }) => [argument],
  });
  return card;
}

export async function generateConclusion(
  context: GenerationContext,
  earlierCards: readonly RoleCard[],
): Promise<{ card: RoleCard; riskFrame: RiskFrame }> {
  const { asset, figures } = context.snapshot;
  const { card, output } = await generateCard(context, {
    name: 'moderator',
    instructions: 'Weigh the "debate", say where its members agree and differ, and frame the risk.',
    figureIds: DEBATE_FIGURE_IDS,
    earlierCards,
    outputSchema: z.object({
      argument: argumentSchema,
      stance: z.enum(STANCES),
      keyRisks: z
        .array(createProseSchema('One short sentence', 400))
        .overwrite((risks) => [...new Set(risks)].slice(0, MAX_KEY_RISK_COUNT))
        .refine((risks) => risks.length > 0, 'must not be empty')
        .describe('The three most important risks'),
      riskLevel: z.enum(getAllowedRiskLevels(asset.kind, figures)),
    }),
    getProse: ({ argument, keyRisks }) => [argument, ...keyRisks],
  });
  return { card, riskFrame: { level: output.riskLevel, keyRisks: output.keyRisks } };
}
