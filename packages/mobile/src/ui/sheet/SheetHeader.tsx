import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { Header } from '../layout/Header';

/** The bottom sheet passes no custom props to its `handleComponent`, so they are provided by context. */
export const SheetHeaderContext = createContext<{ title: string; onClose: () => void } | null>(null);

export function SheetHeader(): ReactElement | null {
  const { t } = useTranslation();
  const header = useContext(SheetHeaderContext);
  if (!header) return null;

  const closeButton = <IconButton icon={X} size={18} label={t('close')} onPress={header.onClose} />;
  return <Header isCompact title={header.title} actions={closeButton} />;
}
