import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '@phin/core';

import { useErrorMessage, useIsOnline } from '../../api';
import { Button, PaddedView, TextField } from '../../ui';
import { AccountBenefits } from './AccountBenefits';
import { FormIntroduction } from './FormIntroduction';
import { useRequestCode, type CodeRequest } from './signInMutations';

interface EmailFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onCodeRequest: (request: CodeRequest) => void;
}

export function EmailForm({ text, onChangeText, onCodeRequest }: EmailFormProps): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode(onCodeRequest);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setErrorMessage(null);
    onChangeText(nextText);
  }

  function submitEmail(): void {
    if (requestCode.isPending) return;
    const email = emailSchema.safeParse(text).data;
    setErrorMessage(email === undefined ? t('email.invalid') : null);
    if (email !== undefined) requestCode.mutate(email, { onError: (error) => setErrorMessage(getErrorMessage(error)) });
  }

  return (
    <>
      <PaddedView>
        <FormIntroduction title={t('email.title')}>{t('email.message')}</FormIntroduction>
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          icon={Mail}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          error={errorMessage}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
        />
        <Button
          label={t('email.submit')}
          onPress={submitEmail}
          isDisabled={!isOnline}
          isLoading={requestCode.isPending}
        />
      </PaddedView>
      <AccountBenefits />
    </>
  );
}
