import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@phin/core';

import { useLocale, useSetLocale } from '../../i18n';
import { THEME_PREFERENCES, useThemePreference } from '../../theme';
import { ListRow, Section, type SelectOption } from '../../ui';
import { useUpdatePreferences } from '../account/useUser';
import { SelectRow } from './SelectRow';

/** Each language is named in itself, so that it can be found from the other. */
const LOCALE_OPTIONS: SelectOption<Locale>[] = [
  { value: 'vi', label: 'Tiếng Việt' },
  { value: 'en', label: 'English' },
];

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const locale = useLocale();
  const setLocale = useSetLocale();
  const updatePreferences = useUpdatePreferences();
  const [theme, setTheme] = useThemePreference();
  const themeOptions = THEME_PREFERENCES.map((value) => ({ value, label: t(`display.themes.${value}`) }));

  function selectLocale(nextLocale: Locale): void {
    setLocale(nextLocale);
    updatePreferences({ locale: nextLocale });
  }

  return (
    <Section title={t('display.title')}>
      <SelectRow
        icon={Languages}
        title={t('display.language')}
        options={LOCALE_OPTIONS}
        value={locale}
        onChange={selectLocale}
      />
      <SelectRow icon={SunMoon} title={t('display.theme')} options={themeOptions} value={theme} onChange={setTheme} />
      <ListRow
        icon={ChartCandlestick}
        title={t('chartDefaults.title')}
        onPress={() => navigation.navigate('ChartDefaults')}
      />
    </Section>
  );
}
