import { createRequire } from 'node:module';
import { createInstance, type FlatNamespace, type ResourceLanguage, type TFunction } from 'i18next';

import type {} from '@phin/mobile/src/i18n/createI18n';

/** Takes keys with their namespace, as in `t('markets:title')`. */
export type Translate = TFunction<['common', ...FlatNamespace[]]>;

// The app is a CommonJS package, whose TypeScript Playwright compiles only through require().
const require = createRequire(import.meta.url);

export async function createTranslate(locale = 'en'): Promise<Translate> {
  const resources = { [locale]: require(`@phin/mobile/src/i18n/${locale}/index.ts`) as ResourceLanguage };
  const i18n = createInstance();
  await i18n.init({ lng: locale, resources, defaultNS: 'common', interpolation: { escapeValue: false } });
  return i18n.t;
}
