import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import type { StackScreenProps } from '../../navigation';
import { useServices } from '../../runtime';
import { useTheme } from '../../theme';
import { EmptyState, IconButton, Screen, useShowToast } from '../../ui';
import { getArticleHost } from './articleHost';

type LoadStatus = 'loading' | 'loaded' | 'failed';

export function NewsSourceScreen({ route }: StackScreenProps<'NewsSource'>): ReactElement {
  const { url, title } = route.params;
  const { t } = useTranslation(['news', 'common']);
  const { colors } = useTheme();
  const { WebView } = useServices();
  const showToast = useShowToast();
  const [status, setStatus] = useState<LoadStatus>('loading');
  const host = getArticleHost(url);

  const handleError = useCallback(() => setStatus('failed'), []);

  function handleLoadEnd(): void {
    // The web view also reports the end of a load that failed.
    setStatus((previousStatus) => (previousStatus === 'failed' ? 'failed' : 'loaded'));
  }

  function openInBrowser(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('source.openFailed') }));
  }

  if (host === null) {
    return (
      <Screen title={title}>
        <EmptyState icon={CircleAlert} title={t('source.loadFailed')} />
      </Screen>
    );
  }

  const actions = (
    <>
      {status === 'loading' && <ActivityIndicator color={colors.textSecondary} aria-label={t('common:loading')} />}
      <IconButton icon={ExternalLink} label={t('source.openInBrowser')} onPress={openInBrowser} />
    </>
  );

  return (
    <Screen title={title} subtitle={host} actions={actions}>
      {status === 'failed' ? (
        <EmptyState
          icon={CircleAlert}
          title={t('source.loadFailed')}
          message={t('source.loadFailedMessage')}
          actions={[{ label: t('common:retry'), onPress: () => setStatus('loading') }]}
        />
      ) : (
        <WebView url={url} onLoadEnd={handleLoadEnd} onError={handleError} />
      )}
    </Screen>
  );
}
