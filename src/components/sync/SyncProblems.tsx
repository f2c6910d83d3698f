import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** Says why some entries did not sync. */
export function SyncProblems(): ReactNode {
  const { t } = useTranslation();
  const { lastReport, noRoom, tooLarge, unreadable } = useStore(useApp().sync);
  const { damaged } = lastReport;

  return (
    <>
      {unreadable > 0 && (
        <Notice tone="warning" message={t('sync.unreadable', { count: unreadable })} />
      )}
      {tooLarge > 0 && <Notice tone="warning" message={t('sync.tooLarge', { count: tooLarge })} />}
      {noRoom > 0 && <Notice tone="warning" message={t('sync.noRoom')} />}
      {damaged > 0 && <Notice tone="warning" message={t('sync.damaged', { count: damaged })} />}
    </>
  );
}
