import type { Locale } from '@phin/core';

import { useServices } from '../runtime';
import { useStoredValue } from '../storage';
import { storedLocale } from './createI18n';

export function useLocale(): Locale {
  const { deviceLocale } = useServices();
  const [locale] = useStoredValue(storedLocale);
  return locale ?? deviceLocale;
}

export function useSetLocale(): (locale: Locale) => void {
  const [, setLocale] = useStoredValue(storedLocale);
  return setLocale;
}
