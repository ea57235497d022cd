import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeDuplicates, type Marker } from '@phin/core';

import { useFormatters } from '../../../i18n';
import { ListRow, Sheet } from '../../../ui';
import { FundMarkerRow } from './FundMarkerRow';

interface MarkerSheetProps {
  /** The markers of the tapped badge. The sheet is closed while this is empty. */
  markers: readonly Marker[];
  onClose: () => void;
}

export function MarkerSheet({ markers, onClose }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation('chart');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const [firstKind = 'news', secondKind] = removeDuplicates(markers.map(({ kind }) => kind));
  const title = secondKind ? t('markers.mixedTitle') : t(`layers.${firstKind}.title`);

  return (
    <Sheet isOpen={markers.length > 0} onClose={onClose} title={title}>
      {markers.map((marker) =>
        marker.kind === 'fund' ? (
          <FundMarkerRow key={marker.id} marker={marker} />
        ) : (
          <ListRow
            key={marker.id}
            title={marker.label}
            subtitle={`${marker.source} · ${formatDateTime(marker.t)}`}
            onPress={() => navigation.navigate('NewsDetail', { id: marker.refId })}
          />
        ),
      )}
    </Sheet>
  );
}
