import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CouncilResult } from '@phin/core';

import { Text } from '../../../ui';
import { PaddedSection } from '../PaddedSection';
import { CitedSources } from './CitedSources';

/** The answer to the user's question, which arrives with the last stage. */
export function AnswerSection({ result }: { result: CouncilResult | null }): ReactElement {
  const { t } = useTranslation('analysis');
  return (
    <PaddedSection title={t('council.answer')} note={t('council.answerVisibility')}>
      {result?.answer ? (
        <>
          <Text selectable>{result.answer.text}</Text>
          {result.answer.figures.length > 0 && (
            <CitedSources figures={result.answer.figures} priceUnit={result.asset} />
          )}
        </>
      ) : (
        <Text variant="secondary">{t('council.answerPending')}</Text>
      )}
    </PaddedSection>
  );
}
