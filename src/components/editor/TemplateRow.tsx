import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TemplateTiles } from './TemplateTiles';
import { useApp } from '../../contexts/AppContext';
import { templateOf, type TemplateName } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { SettingRow } from '../ui/layout/SettingRow';
import { Sheet } from '../ui/overlays/Sheet';

/** What the entry is, and the way to make it something else. */
export function TemplateRow(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const chosen = useStore(editor, ({ draft }) => draft && templateOf(draft));
  const [isChoosing, setChoosing] = useState(false);
  if (!chosen) return null;

  function choose(name: TemplateName): void {
    editor.setTemplate(name);
    setChoosing(false);
  }

  return (
    <>
      <SettingRow
        {...TEMPLATE_LOOKS[chosen]}
        title={templateLabel(t, chosen)}
        description={t('editor.changeTemplate')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('editor.changeTemplate')} onClose={() => setChoosing(false)}>
          <TemplateTiles chosen={chosen} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
