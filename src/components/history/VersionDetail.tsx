import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeCard } from './ChangeCard';
import { closeScreens } from './closeScreens';
import { ConfirmErase } from './ConfirmErase';
import { KeptEntry } from './KeptEntry';
import { titleOf } from './titleOf';
import { useRestore } from './useRestore';
import { useApp } from '../../contexts/AppContext';
import { formatDateTime } from '../../i18n/formatDates';
import type { EarlierVersion } from '../../vault/history/history';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { IconButton } from '../ui/inputs/IconButton';
import { Screen } from '../ui/layout/Screen';
import { Section } from '../ui/layout/Section';

interface VersionDetailProps {
  version: EarlierVersion;
  isOfDeletedEntry: boolean;
}

export function VersionDetail({ version, isOfDeletedEntry }: VersionDetailProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { history } = useApp();
  const [isErasing, setErasing] = useState(false);
  const { entry, changes, replacedAt } = version;

  const message = t(isOfDeletedEntry ? 'recentlyDeleted.restored' : 'history.restored');
  // Closes this screen, the list of versions and, if it was opened from one, the deleted entry.
  const restore = useRestore(message, () => closeScreens(isOfDeletedEntry ? 3 : 2));

  return (
    <Screen
      title={titleOf(version, t)}
      onBack={router.back}
      actions={
        <IconButton
          icon={Trash2}
          tone="danger"
          label={t('history.erase')}
          onPress={() => setErasing(true)}
        />
      }
      footer={
        entry && (
          <Button
            label={t('history.restore')}
            icon={RotateCcw}
            busy={restore.busy}
            onPress={() => restore.run(version)}
          />
        )
      }
    >
      <Notice
        message={t('history.replaced', { date: formatDateTime(replacedAt, i18n.language) })}
      />
      <KeptEntry entry={entry} />
      {changes && (
        <Section title={t('history.afterwards')}>
          {changes.map((change) => (
            <ChangeCard
              key={'field' in change ? `field ${change.field.id}` : change.kind}
              change={change}
            />
          ))}
          {changes.length === 0 && <Notice message={t('history.unchanged')} />}
        </Section>
      )}
      {isErasing && (
        <ConfirmErase
          title={t('history.eraseTitle')}
          message={t('history.eraseMessage')}
          erase={() => history.eraseVersion(version)}
          onErased={() => closeScreens(1)}
          onCancel={() => setErasing(false)}
        />
      )}
    </Screen>
  );
}
