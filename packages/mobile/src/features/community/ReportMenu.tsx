import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@phin/core';

import { IconButton, ListRow, Sheet, type IconSource } from '../../ui';
import { useRequireSignIn } from '../account/useRequireSignIn';
import type { ReportAction } from './ReportActionSheet';

interface ReportMenuProps {
  report: Report;
  onSelect: (action: ReportAction) => void;
}

export function ReportMenu({ report, onSelect }: ReportMenuProps): ReactElement | null {
  const { t } = useTranslation('community');
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  if (report.isAuthor && (report.withdrawn || report.hidden)) return null;

  function selectAction(action: ReportAction): void {
    setIsOpen(false);
    if (requireSignIn('report')) onSelect(action);
  }

  function renderAction(action: ReportAction, icon: IconSource): ReactElement {
    return <ListRow icon={icon} title={t(`actions.${action}.label`)} onPress={() => selectAction(action)} />;
  }

  const readerActions = (
    <>
      {report.isFlagged ? <ListRow icon={Flag} title={t('menu.flagged')} /> : renderAction('flag', Flag)}
      {report.isAuthorBlocked ? renderAction('unblock', UserCheck) : renderAction('block', UserX)}
    </>
  );

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('menu.title')}>
        {report.isAuthor ? renderAction('withdraw', Archive) : readerActions}
      </Sheet>
    </>
  );
}
