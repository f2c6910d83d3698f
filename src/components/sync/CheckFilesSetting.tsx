import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { formatBytes } from '../../i18n/formatBytes';
import { filesNamedBy, totalBytes } from '../../vault/model/fileRef';
import { SettingRow } from '../ui/layout/SettingRow';

/** It is apart from "Sync now" and states its size, because it may use mobile data. */
export function CheckFilesSetting(): ReactNode {
  const { i18n, t } = useTranslation();
  const { sync, vault } = useApp();
  const files = filesNamedBy(useStore(vault, (state) => state.entries));
  if (files.length === 0) return null;

  return (
    <SettingRow
      icon={FileCheck}
      hue="blue"
      title={t('syncFiles.check')}
      description={t('syncFiles.checkDescription', { size: formatBytes(totalBytes(files), i18n) })}
      onPress={sync.checkFiles}
    />
  );
}
