import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { runRequestSchema } from '@phin/core';

import { useIsOnline } from '../../api';
import type { StackScreenProps } from '../../navigation';
import { Button, Divider, ListRow, Screen, Section, Text } from '../../ui';
import { AssetRow } from '../market';
import { AssetPickerSheet } from '../search/AssetPickerSheet';
import { CouncilLineup } from './council/CouncilLineup';
import { QuestionField } from './council/QuestionField';
import { useQuestionDraft } from './council/useQuestionDraft';
import { useStartRun } from './runs/useStartRun';

export function NewCouncilScreen({ navigation, route }: StackScreenProps<'NewCouncil'>): ReactElement {
  const { t } = useTranslation('analysis');
  const isOnline = useIsOnline();
  const symbol = route.params?.symbol;
  const [question, setQuestion] = useQuestionDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isQuestionValid = runRequestSchema.shape.question.safeParse(question).success;
  const { startRun, isStarting, priceLabel } = useStartRun('council', (runId) => {
    setQuestion('');
    navigation.replace('CouncilSession', { runId });
  });
  const openPicker = (): void => setIsPickerOpen(true);

  const footer = (
    <>
      <Button
        label={t('form.start')}
        detail={priceLabel}
        isDisabled={!isOnline || !isQuestionValid}
        isLoading={isStarting}
        onPress={symbol ? () => startRun({ symbol, question: question.trim() }) : openPicker}
      />
      <Text variant="caption" align="center">
        {t('form.refundNote')}
      </Text>
    </>
  );

  return (
    <Screen isScrollable title={t('form.title')} footer={footer}>
      <Section
        title={t('form.asset')}
        action={symbol ? { label: t('form.changeAsset'), onPress: openPicker } : undefined}
      >
        {symbol ? (
          <AssetRow symbol={symbol} canOpenChart={false} onPress={openPicker} />
        ) : (
          <ListRow icon={Search} title={t('form.chooseAsset')} onPress={openPicker} />
        )}
      </Section>
      <QuestionField question={question} isValid={isQuestionValid} onChange={setQuestion} />
      <Divider />
      <CouncilLineup />
      <AssetPickerSheet
        isOpen={isPickerOpen}
        title={t('form.chooseAsset')}
        onSelect={(selectedSymbol) => navigation.setParams({ symbol: selectedSymbol })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
