import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';
import { Dialog } from '../ui/overlays/Dialog';

interface Asked {
  ids: string[];
  answer(mayLeave: boolean): void;
}

interface LeaveBehindQuestion {
  ask(ids: string[]): Promise<boolean>;
  dialog: ReactNode;
}

/** Names the entries that a cut-off could not take along, and asks whether to go on. */
export function useLeaveBehindQuestion(): LeaveBehindQuestion {
  const [asked, setAsked] = useState<Asked | null>(null);
  // A lock takes the screen away, which counts as a no.
  useEffect(() => () => asked?.answer(false), [asked]);

  return {
    ask: (ids) =>
      new Promise<boolean>((answer) => setAsked({ ids, answer })).finally(() => setAsked(null)),
    dialog: asked && <LeaveBehindDialog {...asked} />,
  };
}

function LeaveBehindDialog({ ids, answer }: Asked): ReactNode {
  const { t } = useTranslation();
  const entries = useStore(useApp().vault, (state) => state.entries);
  const titles = entries.filter(({ id }) => ids.includes(id)).map(({ title }) => `\n${title}`);

  return (
    <Dialog
      icon={TriangleAlert}
      tone="danger"
      title={t('cutOff.missingTitle')}
      message={t('cutOff.missing', { count: ids.length })}
      confirmLabel={t('common.continue')}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      {titles.length > 0 && <Notice message={t('cutOff.olderHere', { titles: titles.join('') })} />}
    </Dialog>
  );
}
