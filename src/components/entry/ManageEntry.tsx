import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import History from 'lucide-react-native/icons/history';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEntriesDialog } from './DeleteEntriesDialog';
import { useEntryActions } from './useEntryActions';
import type { Entry } from '../../vault/model/entry';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';
import { SheetOption } from '../ui/overlays/SheetOption';

interface ManageEntryProps {
  entry: Entry;
  /** Draws a sheet's options, in place of a section of the page. */
  inSheet?: boolean;
  onDeleted?: () => void;
}

export function ManageEntry({ entry, inSheet, onDeleted }: ManageEntryProps): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const { duplicate, addAnother } = useEntryActions(entry);
  const openVersions = (): void =>
    router.navigate({ pathname: '/versions', params: { entryId: entry.id } });

  const actions = [
    { icon: SquarePlus, label: t('entry.addAnother'), onPress: addAnother },
    { icon: CopyPlus, label: t('entry.duplicate'), onPress: duplicate },
    { icon: History, label: t('entry.versions'), onPress: openVersions },
    { icon: Trash2, label: t('entry.delete'), onPress: () => setDeleting(true), danger: true },
  ];

  return (
    <>
      {inSheet ? (
        actions.map((action) => <SheetOption key={action.label} {...action} />)
      ) : (
        <Section title={t('entry.manage')}>
          {actions.map(({ label, ...action }) => (
            <SettingRow key={label} title={label} {...action} />
          ))}
        </Section>
      )}
      {isDeleting && (
        <DeleteEntriesDialog
          entries={[entry]}
          onCancel={() => setDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
