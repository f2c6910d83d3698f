import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import History from 'lucide-react-native/icons/history';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { useEntryActions } from './useEntryActions';
import type { Entry } from '../../vault/model/entry';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';

export function ManageEntry({
  entry,
  onDeleted,
}: {
  entry: Entry;
  onDeleted?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const { duplicate, addAnother } = useEntryActions(entry);
  const params = { entryId: entry.id };

  return (
    <>
      <Section title={t('entry.manage')}>
        <SettingRow icon={SquarePlus} title={t('entry.addAnother')} onPress={addAnother} />
        <SettingRow icon={CopyPlus} title={t('entry.duplicate')} onPress={duplicate} />
        <SettingRow
          icon={History}
          hue="slate"
          title={t('entry.versions')}
          onPress={() => router.navigate({ pathname: '/versions', params })}
        />
        <SettingRow
          danger
          icon={Trash2}
          title={t('entry.delete')}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {isDeleting && (
        <DeleteEntryDialog
          entry={entry}
          onCancel={() => setDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
