import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type Action } from './ActionSheet';
import { IconButton } from '../ui/inputs/IconButton';

export function HeaderMenu({ title, actions }: { title: string; actions: Action[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('entry.menu')} onPress={() => setOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
