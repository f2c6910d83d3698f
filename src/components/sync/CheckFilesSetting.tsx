import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { formatBytes } from '../../i18n/formatBytes';
import { headlineOf } from '../../sync/status';
import { filesNamedBy, totalBytes } from '../../vault/model/fileRef';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingRow } from '../ui/layout/SettingRow';

/** It is apart from "Sync now" and states its size, because it may use mobile data. */
export function CheckFilesSetting(): ReactNode {
  const { i18n, t } = useTranslation();
  const { sync, vault } = useApp();
  const files = filesNamedBy(useStore(vault, (state) => state.entries));
  const showSnackbar = useSnackbar();
  const check = useTask(async () => {
    await sync.checkFiles().then(sync.whenIdle);
    const isWell = headlineOf(sync.getState(), { isOn: true, isPro: true }) === 'upToDate';
    if (isWell) showSnackbar(t('syncFiles.checked'));
    else showSnackbar(t('syncFiles.notChecked'), 'warning');
  });
  if (files.length === 0) return null;

  return (
    <SettingRow
      icon={FileCheck}
      hue="blue"
      title={t('syncFiles.check')}
      description={t('syncFiles.checkDescription', { size: formatBytes(totalBytes(files), i18n) })}
      disabled={check.busy}
      onPress={check.run}
    />
  );
}
