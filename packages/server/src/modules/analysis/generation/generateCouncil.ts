import {
  COUNCIL_ROLES,
  DEBATER_ROLES,
  DISCLAIMER,
  SPECIALIST_ROLES,
  type CouncilResult,
  type CouncilRole,
  type RoleCard,
} from '@phin/core';

import { generateAnswer } from './generateAnswer';
import type { GenerationContext } from './generateOutput';
import { generateConclusion, generateDebaterCard, generateSpecialistCard } from './roleCards';

/** Runs the three stages, each with its roles in parallel. `onProgress` receives the result after every card. */
export async function generateCouncil(
  context: GenerationContext,
  onProgress?: (result: CouncilResult) => void,
): Promise<CouncilResult> {
  const { asset, technicals } = context.snapshot;
  const cardsByRole = new Map<CouncilRole, RoleCard>();

  function buildResult(): CouncilResult {
    return {
      asset: { kind: asset.kind, currency: asset.currency },
      date: technicals.date,
      cards: COUNCIL_ROLES.flatMap((role) => cardsByRole.get(role) ?? []),
      riskFrame: null,
      disclaimer: DISCLAIMER[context.locale],
    };
  }

  /** Returns the cards so far that hold a view, which the next stage answers. */
  async function finishStage(pendingCards: Promise<RoleCard>[]): Promise<RoleCard[]> {
    await Promise.all(
      pendingCards.map(async (pendingCard) => {
        const card = await pendingCard;
        cardsByRole.set(card.role, card);
        onProgress?.(buildResult());
      }),
    );
    return buildResult().cards.filter((card) => card.stance !== null);
  }

  const specialistCards = await finishStage(SPECIALIST_ROLES.map((role) => generateSpecialistCard(context, role)));
  const debateCards = await finishStage(
    DEBATER_ROLES.map((role) => generateDebaterCard(context, role, specialistCards)),
  );
  const [{ card, riskFrame }, answer] = await Promise.all([
    generateConclusion(context, debateCards),
    generateAnswer(context, debateCards),
  ]);
  cardsByRole.set(card.role, card);
  return { ...buildResult(), riskFrame, answer };
}
