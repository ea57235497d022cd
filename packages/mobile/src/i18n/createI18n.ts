import { createInstance, type i18n as I18n } from 'i18next';
import { z } from 'zod';

import { LOCALES, type Locale } from '@phin/core';

import type { StoredValue, VersionedStorage } from '../storage/versionedStorage';
import * as en from './en';
import * as vi from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof vi;
  }
}

/** Null until the user chooses a language. */
export const storedLocale: StoredValue<Locale | null> = {
  key: 'locale',
  schema: z.enum(LOCALES).nullable(),
  defaultValue: null,
};

/** The instance's language follows `storedLocale`. */
export function createI18n(storage: VersionedStorage, deviceLocale: Locale): I18n {
  const getLocale = (): Locale => storage.get(storedLocale) ?? deviceLocale;
  const i18n = createInstance();
  void i18n.init({
    lng: getLocale(),
    fallbackLng: false,
    resources: { vi, en },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt it.
    interpolation: { escapeValue: false },
  });
  storage.subscribe(() => {
    if (getLocale() !== i18n.language) void i18n.changeLanguage(getLocale());
  });
  return i18n;
}
