import Bell from 'lucide-react-native/icons/bell';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionLabel } from '../../ui';

const BENEFITS = [
  { key: 'watchlists', icon: Star },
  { key: 'drawings', icon: PencilLine },
  { key: 'alerts', icon: Bell },
  { key: 'analysis', icon: MessagesSquare },
] as const;

export function AccountBenefits(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionLabel title={t('benefits.title')} />
      {BENEFITS.map(({ key, icon }) => (
        <ListRow key={key} icon={icon} title={t(`benefits.${key}`)} />
      ))}
    </>
  );
}
