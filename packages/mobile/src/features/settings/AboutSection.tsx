import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../runtime';
import { ListRow, PaddedView, Section, Sheet, Text } from '../../ui';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);

  return (
    <Section title={t('about.title')}>
      <ListRow
        icon={Scale}
        title={t('disclaimer.title')}
        subtitle={t('disclaimer.summary')}
        onPress={() => setIsDisclaimerOpen(true)}
      />
      <ListRow icon={Info} title={t('about.version')} value={appVersion} />
      <Sheet isOpen={isDisclaimerOpen} onClose={() => setIsDisclaimerOpen(false)} title={t('disclaimer.title')}>
        <PaddedView>
          <Text>{t('disclaimer.advice')}</Text>
          <Text>{t('disclaimer.accuracy')}</Text>
          <Text>{t('disclaimer.risk')}</Text>
        </PaddedView>
      </Sheet>
    </Section>
  );
}
