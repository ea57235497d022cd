import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertOperator, Asset, NewAlert } from '@phin/core';

import { useErrorMessage } from '../../api';
import { useFormatters, useLocale } from '../../i18n';
import { useRuntime } from '../../runtime';
import { inferOperator, parseAlertPrice, roundToTradablePrice } from './alertPrice';
import { createAlert } from './useAlerts';
import { usePushPermission } from './usePushPermission';

/** Shown in a validation message when the asset has no quote. */
const EXAMPLE_PRICE = 26_500;

export interface AlertFormOptions {
  asset: Asset;
  initialPrice?: number;
  onCreated: () => void;
}

interface AlertFormState {
  priceText: string;
  /** Follows the side of the current price that the target is on, until the user chooses one. */
  operator: AlertOperator;
  hint: string;
  error: string | null;
  isSaving: boolean;
  changePriceText: (text: string) => void;
  selectPrice: (price: number) => void;
  selectOperator: (operator: AlertOperator) => void;
  submitForm: () => void;
}

export function useAlertForm(
  { asset, initialPrice, onCreated }: AlertFormOptions,
  currentPrice: number | null,
): AlertFormState {
  const { t } = useTranslation('alerts');
  const { formatPercent, formatPrice } = useFormatters();
  const locale = useLocale();
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const { permission, requestPermission } = usePushPermission();
  const formatTarget = (price: number): string => formatPrice(roundToTradablePrice(price, asset), asset);

  const [priceText, setPriceText] = useState(initialPrice === undefined ? '' : formatTarget(initialPrice));
  const [selectedOperator, setSelectedOperator] = useState<AlertOperator | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { price, error: inputError } = parseAlertPrice(priceText, asset, locale, currentPrice);
  const operator = selectedOperator ?? inferOperator(price, currentPrice);

  const creation = useMutation({
    mutationFn: (alert: NewAlert) => createAlert(runtime, alert),
    onSuccess() {
      onCreated();
      runtime.showToast({ message: t('created') });
      if (permission === 'undetermined') requestPermission();
    },
  });

  function getHint(): string {
    if (price === undefined || currentPrice === null) return t('form.hint');
    const isReached = operator === 'above' ? currentPrice >= price : currentPrice <= price;
    if (isReached) return t('form.alreadyReached');
    return t('form.distance', { percent: formatPercent(((price - currentPrice) / Math.abs(currentPrice)) * 100) });
  }

  function getError(): string | null {
    if (!isSubmitted) return null;
    if (inputError) return t(`form.errors.${inputError}`, { example: formatTarget(currentPrice ?? EXAMPLE_PRICE) });
    return creation.error && getErrorMessage(creation.error);
  }

  function changePriceText(text: string): void {
    setPriceText(text);
    setIsSubmitted(false);
  }

  return {
    priceText,
    operator,
    hint: getHint(),
    error: getError(),
    isSaving: creation.isPending,
    changePriceText,
    selectPrice(targetPrice) {
      changePriceText(formatTarget(targetPrice));
      setSelectedOperator(null);
    },
    selectOperator: setSelectedOperator,
    submitForm() {
      setIsSubmitted(true);
      if (price !== undefined) creation.mutate({ symbol: asset.symbol, op: operator, price });
    },
  };
}
