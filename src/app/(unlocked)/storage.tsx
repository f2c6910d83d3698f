import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FILE_LOOKS } from '../../components/files/fileLooks';
import { useUsedBytes } from '../../components/files/useUsedBytes';
import { EmptyState } from '../../components/ui/feedback/EmptyState';
import { Column } from '../../components/ui/layout/Column';
import { ListRow } from '../../components/ui/layout/ListRow';
import { Screen } from '../../components/ui/layout/Screen';
import { Section } from '../../components/ui/layout/Section';
import { SummaryCard } from '../../components/ui/layout/SummaryCard';
import { Text } from '../../components/ui/text/Text';
import { useApp } from '../../contexts/AppContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { formatBytes } from '../../i18n/formatBytes';
import { kindOf } from '../../vault/files/kinds';
import { largestFiles } from '../../vault/files/usage';
import { totalBytes } from '../../vault/model/fileRef';
import { MAX_FILE_BYTES_PER_VAULT } from '../../vault/model/limits';

const LISTED_FILES = 30;
const NEARLY_FULL = 0.9;

export default function StorageScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { files, vault } = useApp();
  const openEntry = useOpenEntry();
  const entries = useStore(vault, (state) => state.entries);
  const keptBytes = useStore(files, ({ kept }) => totalBytes(kept));
  const usedBytes = useUsedBytes();
  const fraction = Math.min(1, usedBytes / MAX_FILE_BYTES_PER_VAULT);
  const largest = largestFiles(entries, LISTED_FILES);

  return (
    <Screen title={t('files.title')} onBack={router.back}>
      <SummaryCard
        icon={HardDrive}
        label={t('storage.used')}
        figure={formatBytes(usedBytes, i18n)}
        pill={t('storage.limit', { size: formatBytes(MAX_FILE_BYTES_PER_VAULT, i18n) })}
        segments={[{ fraction, tone: fraction < NEARLY_FULL ? 'accent' : 'warning' }]}
      >
        {keptBytes > 0 && (
          <Text variant="caption" tone="muted">
            {t('storage.kept', { size: formatBytes(keptBytes, i18n) })}
          </Text>
        )}
      </SummaryCard>
      {largest.length === 0 ? (
        <EmptyState
          icon={Paperclip}
          title={t('storage.emptyTitle')}
          message={t('storage.emptyMessage')}
        />
      ) : (
        <Section title={t('storage.largest')}>
          <Column>
            {largest.map(({ entry, field }) => (
              <ListRow
                key={`${entry.id} ${field.id}`}
                {...FILE_LOOKS[kindOf(field.file)]}
                title={field.label}
                subtitle={entry.title}
                trailing={<Text tone="secondary">{formatBytes(field.file.bytes, i18n)}</Text>}
                onPress={() => openEntry(entry.id)}
              />
            ))}
          </Column>
        </Section>
      )}
    </Screen>
  );
}
