import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from './previewRows';
import type { ImportPreview } from '../../actions/importFromApp';
import { Notice } from '../ui/feedback/Notice';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import { Column } from '../ui/layout/Column';
import { SummaryCard } from '../ui/layout/SummaryCard';
import { Text } from '../ui/text/Text';

interface PreviewHeaderProps {
  preview: ImportPreview;
  groups: Group[];
  /** The one group that the list shows, or null for all of them. */
  shown: Group | null;
  onShow: (group: Group | null) => void;
}

export function PreviewHeader({ preview, groups, shown, onShow }: PreviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { source, entries, doubtful, offered, skipped } = preview;
  const duplicates = entries.length + doubtful.length - offered.length;

  function labelOf(group: Group): string {
    const isCategory = group !== 'lookAlikes' && group !== 'doubtful' && group !== 'skipped';
    return isCategory ? t(`categories.${group}`) : t(`importFromApp.${group}`);
  }

  return (
    <Column gap="sm">
      <SummaryCard icon={Import} label={source} figure={t('list.count', { count: entries.length })}>
        {duplicates > 0 && (
          <Text tone="muted">{t('importFromApp.duplicates', { count: duplicates })}</Text>
        )}
      </SummaryCard>
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          message={t('importFromApp.someSkipped')}
          action={{ label: t('importFromApp.showSkipped'), onPress: () => onShow('skipped') }}
        />
      )}
      {groups.length > 1 && (
        <ChipRow>
          <Chip label={t('list.all')} selected={shown === null} onPress={() => onShow(null)} />
          {groups.map((group) => (
            <Chip
              key={group}
              label={labelOf(group)}
              selected={shown === group}
              onPress={() => onShow(group)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
