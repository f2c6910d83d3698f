import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** Says why some entries or files did not sync. */
export function SyncProblems(): ReactNode {
  const { t } = useTranslation();
  const { files, lastReport, noRoom, tooLarge, unreadable } = useStore(useApp().sync);
  const { damaged } = lastReport;
  const areStranded = files.strandedIds.length > 0 && !files.problems.includes('unsupported');

  return (
    <>
      {unreadable > 0 && (
        <Notice tone="warning" message={t('sync.unreadable', { count: unreadable })} />
      )}
      {tooLarge > 0 && <Notice tone="warning" message={t('sync.tooLarge', { count: tooLarge })} />}
      {noRoom > 0 && <Notice tone="warning" message={t('sync.noRoom')} />}
      {damaged > 0 && <Notice tone="warning" message={t('sync.damaged', { count: damaged })} />}
      {files.problems.map((problem) => (
        <Notice key={problem} tone="warning" message={t(`syncFiles.problems.${problem}`)} />
      ))}
      {areStranded && <Notice message={t('syncFiles.stranded')} />}
    </>
  );
}
