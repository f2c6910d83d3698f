import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmErase } from './ConfirmErase';
import { titleOf } from './titleOf';
import { useApp } from '../../contexts/AppContext';
import type { KeptVersion } from '../../vault/storage/keptVersions';

interface EraseDeletedDialogProps {
  deletion: KeptVersion;
  onErased: () => void;
  onCancel: () => void;
}

export function EraseDeletedDialog({ deletion, ...handlers }: EraseDeletedDialogProps): ReactNode {
  const { t } = useTranslation();
  const { history } = useApp();

  return (
    <ConfirmErase
      title={t('recentlyDeleted.eraseTitle', { title: titleOf(deletion, t) })}
      message={t('recentlyDeleted.eraseMessage')}
      erase={() => history.eraseDeleted([deletion])}
      {...handlers}
    />
  );
}
