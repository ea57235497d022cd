import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

export function BlockedAuthorsRow(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return <ListRow icon={UserX} title={t('blocked.title')} onPress={() => navigation.navigate('BlockedAuthors')} />;
}
