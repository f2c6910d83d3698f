import type { TFunction } from 'i18next';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeptRow } from './KeptRow';
import { formatDateTime } from '../../i18n/formatDates';
import type { EarlierVersion } from '../../vault/history/history';
import { shorten } from '../../vault/model/limits';
import { KEPT_VERSIONS } from '../../vault/storage/keptVersions';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Column } from '../ui/layout/Column';
import { Text } from '../ui/text/Text';

const MAX_LABELS_LENGTH = 80;

export function VersionList({ versions }: { versions: EarlierVersion[] }): ReactNode {
  const { t, i18n } = useTranslation();

  if (versions.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Column gap="sm">
        {versions.map((version) => (
          <KeptRow
            key={version.number}
            version={version}
            title={formatDateTime(version.replacedAt, i18n.language)}
            subtitle={describeChanges(version, t)}
          />
        ))}
      </Column>
      <Text variant="caption" tone="muted">
        {t('history.hint', { limit: KEPT_VERSIONS })}
      </Text>
    </>
  );
}

/** Names what changed, and never a value. */
function describeChanges({ entry, changes }: EarlierVersion, t: TFunction): string | undefined {
  if (!entry) return t('history.damagedTitle');
  if (!changes) return undefined;
  if (changes.length === 0) return t('history.unchanged');
  const labels = changes.map((change) =>
    'field' in change ? change.field.label : t(`editor.${change.kind}`),
  );
  // A rotated photo is one file removed and another added, under the same label.
  const distinct = [...new Set(labels)];
  return t('history.differences', { labels: shorten(distinct.join(' · '), MAX_LABELS_LENGTH) });
}
