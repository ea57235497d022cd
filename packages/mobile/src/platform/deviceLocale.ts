import { getLocales } from 'react-native-localize';

import type { Locale } from '@phin/core';

/** Vietnamese unless the phone's first language is English. */
export function getDeviceLocale(): Locale {
  return getLocales()[0]?.languageCode === 'en' ? 'en' : 'vi';
}
