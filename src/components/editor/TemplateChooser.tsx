import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateTiles } from './TemplateTiles';
import { useApp } from '../../contexts/AppContext';
import { Screen } from '../ui/layout/Screen';

/** The editor's first page, until there is a draft. */
export function TemplateChooser(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();

  return (
    <Screen title={t('editor.whatToAdd')} onBack={router.back}>
      <TemplateTiles onChoose={editor.startNew} />
    </Screen>
  );
}
