import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LeftBehind } from '../../actions/cutOff';
import { useApp } from '../../contexts/AppContext';
import { fileFields } from '../../vault/model/entry';
import { LastDownloadSheet } from '../sync/LastDownloadSheet';
import { useQuestion, type OpenQuestion } from '../tasks/useQuestion';
import { Notice } from '../ui/feedback/Notice';
import { Dialog } from '../ui/overlays/Dialog';

interface LeaveBehindQuestion {
  ask(what: LeftBehind): Promise<boolean>;
  dialog: ReactNode;
}

/** Shows a cut-off's download, names what it could not take along, and asks whether to go on. */
export function useLeaveBehindQuestion(): LeaveBehindQuestion {
  const { ask, open } = useQuestion<LeftBehind>();
  return { ask, dialog: open ? <LeaveBehindDialog {...open} /> : <LastDownloadSheet /> };
}

function LeaveBehindDialog({ subject, answer }: OpenQuestion<LeftBehind>): ReactNode {
  const { t } = useTranslation();
  const { entryIds, files } = subject;
  const entries = useStore(useApp().vault, (state) => state.entries);
  const titles = entries.filter(({ id }) => entryIds.includes(id)).map(({ title }) => `\n${title}`);
  const fileIds = new Set(files.map(({ id }) => id));
  const names = entries.flatMap((entry) =>
    fileFields(entry)
      .filter(({ file }) => fileIds.has(file.id))
      .map(({ label }) => `\n• ${entry.title}: ${label}`),
  );

  return (
    <Dialog
      icon={TriangleAlert}
      tone="danger"
      title={t('cutOff.missingTitle')}
      message={entryIds.length > 0 ? t('cutOff.missing', { count: entryIds.length }) : undefined}
      confirmLabel={t('common.continue')}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      {titles.length > 0 && <Notice message={t('cutOff.olderHere', { titles: titles.join('') })} />}
      {names.length > 0 && (
        <Notice tone="warning" message={t('cutOff.missingFiles', { names: names.join('') })} />
      )}
    </Dialog>
  );
}
