import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSetting } from './ChoiceSetting';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { LANGUAGES } from '../../i18n/languages';
import { Dialog } from '../ui/overlays/Dialog';

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation();
  const { language } = useApp();
  const chosen = useSetting('language');
  const [awaitingRestart, setAwaitingRestart] = useState<{ tag: string | null } | null>(null);

  const restart = useTask((tag: string | null) => {
    setAwaitingRestart(null);
    return language.choose(tag);
  });

  async function choose(tag: string | null): Promise<void> {
    if (language.needsRestartFor(tag)) setAwaitingRestart({ tag });
    else await language.choose(tag);
  }

  return (
    <>
      <ChoiceSetting
        icon={Languages}
        hue="violet"
        title={t('language.title')}
        description={t('language.description')}
        choices={[
          { value: null, label: t('language.system') },
          ...LANGUAGES.map(({ tag, name }) => ({ value: tag, label: name })),
        ]}
        chosen={chosen}
        onChoose={choose}
      />
      {awaitingRestart && (
        <Dialog
          icon={Languages}
          title={t('language.restartTitle')}
          message={t('language.restartMessage')}
          confirmLabel={t('language.restart')}
          onConfirm={() => restart.run(awaitingRestart.tag)}
          onCancel={() => setAwaitingRestart(null)}
        />
      )}
    </>
  );
}
