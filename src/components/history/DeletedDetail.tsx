import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreens } from './closeScreens';
import { EraseDeletedDialog } from './EraseDeletedDialog';
import { KeptEntry } from './KeptEntry';
import { titleOf } from './titleOf';
import { useRestore } from './useRestore';
import { formatDateTime } from '../../i18n/formatDates';
import { keptUntil } from '../../vault/history/deletions';
import type { KeptVersion } from '../../vault/storage/keptVersions';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';

/** An entry as it was when it was deleted. */
export function DeletedDetail({ deletion }: { deletion: KeptVersion }): ReactNode {
  const { t, i18n } = useTranslation();
  const [isErasing, setErasing] = useState(false);
  const { id: entryId, entry } = deletion;
  const date = formatDateTime(keptUntil(deletion).toISOString(), i18n.language);

  const restore = useRestore(t('recentlyDeleted.restored'), () => closeScreens(1));

  return (
    <Screen
      title={titleOf(deletion, t)}
      onBack={router.back}
      footer={
        entry && (
          <Button
            label={t('recentlyDeleted.restore')}
            icon={RotateCcw}
            busy={restore.busy}
            onPress={() => restore.run(deletion)}
          />
        )
      }
    >
      <Notice tone="warning" message={t('recentlyDeleted.keptUntil', { date })} />
      <KeptEntry entry={entry} />
      <Section title={t('entry.manage')}>
        <SettingRow
          icon={History}
          hue="slate"
          title={t('entry.versions')}
          onPress={() => router.navigate({ pathname: '/versions', params: { entryId } })}
        />
        <SettingRow
          danger
          icon={Trash2}
          title={t('recentlyDeleted.erase')}
          onPress={() => setErasing(true)}
        />
      </Section>
      {isErasing && (
        <EraseDeletedDialog
          deletion={deletion}
          onErased={() => closeScreens(1)}
          onCancel={() => setErasing(false)}
        />
      )}
    </Screen>
  );
}
