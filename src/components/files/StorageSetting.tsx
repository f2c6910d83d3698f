import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsedBytes } from './useUsedBytes';
import { formatBytes } from '../../i18n/formatBytes';
import { MAX_FILE_BYTES_PER_VAULT } from '../../vault/model/limits';
import { SettingRow } from '../ui/layout/SettingRow';

export function StorageSetting(): ReactNode {
  const { t, i18n } = useTranslation();
  const used = formatBytes(useUsedBytes(), i18n);

  return (
    <SettingRow
      icon={Paperclip}
      hue="teal"
      title={t('files.title')}
      description={t('storage.usedOf', { used, size: formatBytes(MAX_FILE_BYTES_PER_VAULT, i18n) })}
      onPress={() => router.navigate('/storage')}
    />
  );
}
