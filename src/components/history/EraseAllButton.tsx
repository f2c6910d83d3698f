import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmErase } from './ConfirmErase';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { KeptHeader } from '../../vault/storage/keptVersions';
import { Button } from '../ui/inputs/Button';

interface EraseAllButtonProps {
  deletions: KeptHeader[];
  disabled: boolean;
}

export function EraseAllButton({ deletions, disabled }: EraseAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { history } = useApp();
  // An entry that sync deletes while the dialog is open was never seen here, so it stays.
  const [toErase, setToErase] = useState<KeptHeader[] | null>(null);
  const closeDialog = (): void => setToErase(null);

  return (
    <>
      <Button
        label={t('recentlyDeleted.eraseAll')}
        variant="text"
        size="small"
        disabled={disabled}
        onPress={() => setToErase(deletions)}
        style={{ marginEnd: -space.md }}
      />
      {toErase && (
        <ConfirmErase
          title={t('recentlyDeleted.eraseAllTitle')}
          message={t('recentlyDeleted.eraseAllMessage')}
          erase={() => history.eraseDeleted(toErase)}
          onErased={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
