import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEntryDialog } from './DeleteEntryDialog';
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
  const params = { entryId: entry.id };

  return (
    <>
      <Section title={t('entry.manage')}>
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
