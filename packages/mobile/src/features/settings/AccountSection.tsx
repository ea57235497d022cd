import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@phin/core';

import { useQueuedEditCount } from '../../sync/queueHooks';
import { ListRow, Section, Sheet } from '../../ui';
import { BlockedAuthorsRow } from '../community/BlockedAuthorsRow';
import { AliasForm } from './AliasForm';

function UserRows({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['settings', 'wallet']);
  const navigation = useNavigation();
  const editCount = useQueuedEditCount(user.id);
  const [isEditingAlias, setIsEditingAlias] = useState(false);
  const closeAliasSheet = (): void => setIsEditingAlias(false);

  return (
    <>
      <ListRow icon={UserRound} title={t('alias.title')} value={user.alias} onPress={() => setIsEditingAlias(true)} />
      <ListRow icon={Mail} title={t('account.email')} subtitle={user.email} />
      <ListRow
        icon={editCount === 0 ? CloudCheck : CloudUpload}
        title={t('account.sync')}
        value={editCount === 0 ? t('account.synced') : t('account.unsynced', { count: editCount })}
      />
      <ListRow icon={Coffee} title={t('wallet:title')} onPress={() => navigation.navigate('Wallet')} />
      <BlockedAuthorsRow />
      <Sheet isOpen={isEditingAlias} onClose={closeAliasSheet} title={t('alias.edit')}>
        <AliasForm alias={user.alias} onSave={closeAliasSheet} />
      </Sheet>
    </>
  );
}

export function AccountSection({ user }: { user: User | null }): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  return (
    <Section title={t('account.title')}>
      {user ? (
        <UserRows user={user} />
      ) : (
        <ListRow
          icon={LogIn}
          title={t('account:signIn')}
          subtitle={t('account.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Section>
  );
}
