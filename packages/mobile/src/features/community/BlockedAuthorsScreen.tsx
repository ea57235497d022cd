import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unblockAuthorRoute, type BlockedAuthor } from '@phin/core';

import { useErrorMessage, useIsOnline } from '../../api';
import { useRuntime } from '../../runtime';
import { Button, EmptyState, ListRow, QueryState, Screen } from '../../ui';
import { SignInGate } from '../account/SignInGate';
import { useBlockedAuthors, useRefreshCommunity } from './reportQueries';

function BlockedAuthorItem({ author }: { author: BlockedAuthor }): ReactElement {
  const { t } = useTranslation('community');
  const { api, showToast } = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const refreshCommunity = useRefreshCommunity();
  const alias = author.alias ?? t('deletedAuthor');
  const unblock = useMutation({
    mutationFn: () => api.callRoute(unblockAuthorRoute, { params: { id: author.id } }),
    onSuccess: refreshCommunity,
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });

  const unblockButton = (
    <Button
      variant="secondary"
      size="small"
      label={t('blocked.unblock')}
      accessibilityLabel={t('blocked.unblockAuthor', { alias })}
      onPress={() => unblock.mutate()}
      isDisabled={!isOnline}
      isLoading={unblock.isPending}
    />
  );
  return <ListRow icon={UserRound} title={alias} trailing={unblockButton} />;
}

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = useBlockedAuthors();
  const emptyState = <EmptyState icon={UserX} title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />;

  return (
    <Screen isScrollable title={t('blocked.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <SignInGate reason="report">
        <QueryState query={query}>
          {(authors) =>
            authors.length === 0
              ? emptyState
              : authors.map((author) => <BlockedAuthorItem key={author.id} author={author} />)
          }
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
