import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from '@phin/core';

import { getErrorCode, useErrorMessage, useIsOnline } from '../../api';
import { SPACING } from '../../theme';
import { AnnouncedText, Button, PaddedView, Text } from '../../ui';
import { CodeInput } from './CodeInput';
import { FormIntroduction } from './FormIntroduction';
import { useRequestCode, useVerifyCode, type CodeRequest } from './signInMutations';
import { useCountdown } from './useCountdown';

interface CodeFormProps {
  request: CodeRequest;
  onResend: (request: CodeRequest) => void;
  onChangeEmail: () => void;
}

/** Holds the attempts at one code, so the caller gives it a new `key` for each `request`. */
export function CodeForm({ request, onResend, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode(request.email);
  const requestCode = useRequestCode(onResend);
  const resendDelaySeconds = useCountdown(request.requestedAt, SIGN_IN_CODE_RESEND_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const isRejected = getErrorCode(error) === 'invalid_code';

  function handleVerificationError(verificationError: Error): void {
    setError(verificationError);
    if (getErrorCode(verificationError) !== 'invalid_code') return;
    setRejectionCount((count) => count + 1);
    setCode('');
  }

  function enterCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate(nextCode, { onError: handleVerificationError });
  }

  return (
    <PaddedView>
      <FormIntroduction title={t('code.title')}>
        {t(request.isSent ? 'code.sent' : 'code.alreadySent')} <Text variant="button">{request.email}</Text>
      </FormIntroduction>
      <CodeInput label={t('code.label')} code={code} onChange={enterCode} isInvalid={isRejected} />
      {error ? (
        <AnnouncedText variant="secondary" color="down" role="alert">
          {isRejected && rejectionCount >= MAX_SIGN_IN_CODE_ATTEMPTS ? t('code.attemptLimit') : getErrorMessage(error)}
        </AnnouncedText>
      ) : (
        <Text variant="secondary">{t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}</Text>
      )}
      <Button
        label={t('code.submit')}
        onPress={() => enterCode(code)}
        isDisabled={!isOnline || code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyCode.isPending}
      />
      <View style={styles.links}>
        <Button variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
        {resendDelaySeconds > 0 ? (
          <Text variant="label" color="textSecondary" isNumeric style={styles.countdown}>
            {t('code.resendIn', { seconds: resendDelaySeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('code.resend')}
            onPress={() => requestCode.mutate(request.email, { onError: (resendError) => setError(resendError) })}
            isDisabled={!isOnline}
            isLoading={requestCode.isPending}
          />
        )}
      </View>
    </PaddedView>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
  countdown: { paddingHorizontal: SPACING.md },
});
