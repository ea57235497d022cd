import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import {
  calculateAuthorEarning,
  MAX_REPORT_PRICE,
  MAX_REPORT_TITLE_LENGTH,
  MIN_REPORT_PRICE,
  MIN_REPORT_TITLE_LENGTH,
  publishReportRoute,
  reportPriceSchema,
  reportTitleSchema,
} from '@phin/core';

import { createUserQueryKey, useErrorMessage } from '../../api';
import { useRuntime } from '../../runtime';
import type { TextFieldProps } from '../../ui';
import { useUserId } from '../account/session';
import { createReportQueryKey } from './reportQueries';

const TITLE_LIMITS = { min: MIN_REPORT_TITLE_LENGTH, max: MAX_REPORT_TITLE_LENGTH };
const PRICE_LIMITS = { min: MIN_REPORT_PRICE, max: MAX_REPORT_PRICE };

export interface PublishFormState {
  titleField: TextFieldProps;
  priceField: TextFieldProps;
  isPublishing: boolean;
  submitForm: () => void;
}

export function usePublishForm(runId: string, onPublished: (reportId: string) => void): PublishFormState {
  const { t } = useTranslation('community');
  const { api, queryClient, showToast } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const userId = useUserId();
  const titleRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const [titleText, setTitleText] = useState('');
  const [priceText, setPriceText] = useState(String(MIN_REPORT_PRICE));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = reportTitleSchema.safeParse(titleText).data;
  const price = reportPriceSchema.safeParse(/^\s*\d+\s*$/.test(priceText) ? Number(priceText) : NaN).data;
  const priceRule = t('publish.priceError', PRICE_LIMITS);

  const publication = useMutation({
    mutationFn: (fields: { title: string; price: number }) =>
      api.callRoute(publishReportRoute, { body: { runId, ...fields } }),
    onSuccess(report) {
      queryClient.setQueryData(createReportQueryKey(userId, report.id), report);
      showToast({ message: t('publish.done') });
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    // The run, its draft and the report lists all change, also when only the response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: createUserQueryKey(userId) }),
  });

  return {
    titleField: {
      ref: titleRef,
      label: t('publish.titleLabel'),
      value: titleText,
      onChangeText: setTitleText,
      hint: t('publish.titleRule', TITLE_LIMITS),
      error: isSubmitted && title === undefined ? t('publish.titleError', TITLE_LIMITS) : null,
    },
    priceField: {
      ref: priceRef,
      label: t('publish.priceLabel'),
      value: priceText,
      onChangeText: setPriceText,
      hint: price === undefined ? priceRule : t('publish.earning', { earning: calculateAuthorEarning(price) }),
      error: isSubmitted && price === undefined ? priceRule : null,
    },
    isPublishing: publication.isPending,
    submitForm() {
      setIsSubmitted(true);
      // Focusing scrolls the invalid field back into view from the end of the draft.
      if (title === undefined) titleRef.current?.focus();
      else if (price === undefined) priceRef.current?.focus();
      else publication.mutate({ title, price }, { onSuccess: (report) => onPublished(report.id) });
    },
  };
}
