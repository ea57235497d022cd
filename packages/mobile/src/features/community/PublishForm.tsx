import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, type ReportDraft, type User } from '@phin/core';

import { useIsOnline } from '../../api';
import { Button, Divider, PaddedView, Screen, SectionLabel, Text, TextField } from '../../ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { ReportText } from './ReportText';
import type { PublishFormState } from './usePublishForm';

interface PublishFormProps {
  form: PublishFormState;
  draft: ReportDraft;
  author: User;
}

export function PublishForm({ form, draft, author }: PublishFormProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  const { titleField, priceField, isPublishing, submitForm } = form;
  const paidText = draft.body.slice(draft.preview.length).trimStart();
  const publishButton = (
    <Button
      label={t('publish.submit', { alias: author.alias })}
      detail={isOnline ? undefined : t('common:requiresConnection')}
      onPress={submitForm}
      isDisabled={!isOnline}
      isLoading={isPublishing}
    />
  );

  return (
    <Screen isScrollable title={t('publish.title')} footer={publishButton}>
      <PaddedView>
        <TextField
          {...titleField}
          placeholder={t('publish.titlePlaceholder', { symbol: getDisplaySymbol(draft.symbol) })}
        />
        <TextField
          {...priceField}
          inputMode="numeric"
          trailing={<Text variant="label">{t('publish.priceUnit')}</Text>}
        />
        <Text variant="label">{t('publish.notice')}</Text>
      </PaddedView>
      <Divider />
      <SectionLabel title={t('publish.previewSection')} />
      <ReportText text={draft.preview} />
      <Divider />
      <SectionLabel title={t('publish.paidSection')} />
      <ReportText text={paidText} />
      <DiscardDraftSheet hasChanges={titleField.value !== ''} />
    </Screen>
  );
}
