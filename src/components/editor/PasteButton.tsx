import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const paste = useTask(
    async () => onPaste(await clipboard.paste()),
    () => showSnackbar(t('common.pasteFailed'), 'danger'),
  );

  return (
    <Button
      label={t('common.paste')}
      icon={ClipboardPaste}
      variant="text"
      size="small"
      onPress={paste.run}
    />
  );
}
