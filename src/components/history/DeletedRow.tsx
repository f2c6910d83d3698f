import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeptRow } from './KeptRow';
import { titleOf } from './titleOf';
import { useRestore } from './useRestore';
import { useServices } from '../../contexts/AppContext';
import { daysLeft } from '../../vault/history/deletions';
import type { KeptVersion } from '../../vault/storage/keptVersions';
import { IconButton } from '../ui/inputs/IconButton';

interface DeletedRowProps {
  deletion: KeptVersion;
  /** For its two buttons. */
  disabled: boolean;
  onRestored: () => void;
  onErase: (deletion: KeptVersion) => void;
}

export const DeletedRow = memo(function DeletedRow({
  deletion,
  disabled,
  onRestored,
  onErase,
}: DeletedRowProps): ReactNode {
  const { t } = useTranslation();
  const count = daysLeft(deletion, useServices().clock.now());
  const title = titleOf(deletion, t);
  const restore = useRestore(t('recentlyDeleted.restored'), onRestored);

  return (
    <KeptRow version={deletion} title={title} subtitle={t('recentlyDeleted.daysLeft', { count })}>
      <IconButton
        washed
        icon={RotateCcw}
        tone="accent"
        label={t('recentlyDeleted.restoreNamed', { title })}
        disabled={disabled || !deletion.entry}
        onPress={() => restore.run(deletion)}
      />
      <IconButton
        washed
        icon={Trash2}
        tone="danger"
        label={t('recentlyDeleted.eraseNamed', { title })}
        disabled={disabled}
        onPress={() => onErase(deletion)}
      />
    </KeptRow>
  );
});
