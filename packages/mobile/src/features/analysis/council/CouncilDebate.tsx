import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CouncilResult } from '@phin/core';

import { Section } from '../../../ui';
import { Disclaimer } from '../Disclaimer';
import { RiskFrameSection } from './RiskFrameSection';
import { FinishedRoleCard, PendingRoleCard } from './RoleCards';
import { COUNCIL_STAGES } from './stages';

/** All 12 roles keep their position from the start. `result` is null until the first card is finished. */
export function CouncilDebate({ result }: { result: CouncilResult | null }): ReactElement {
  const { t } = useTranslation('analysis');
  const cardsByRole = new Map(result?.cards.map((card) => [card.role, card]));
  const currentStage = COUNCIL_STAGES.find(({ roles }) => roles.some((role) => !cardsByRole.has(role)));

  return (
    <>
      {COUNCIL_STAGES.map((stage) => (
        <Section key={stage.name} title={t(`council.stages.${stage.name}`)}>
          {stage.roles.map((role) => {
            const card = cardsByRole.get(role);
            return result && card ? (
              <FinishedRoleCard key={role} card={card} priceUnit={result.asset} />
            ) : (
              <PendingRoleCard key={role} role={role} isWriting={stage === currentStage} />
            );
          })}
        </Section>
      ))}
      {result?.riskFrame && <RiskFrameSection riskFrame={result.riskFrame} />}
      {result && <Disclaimer text={result.disclaimer} />}
    </>
  );
}
