import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FieldOptionsForm } from './FieldOptionsForm';
import { useApp } from '../../contexts/AppContext';
import { missingRoles, type FieldOptions } from '../../vault/editing/draft';
import type { Role } from '../../vault/model/roles';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import { Section } from '../ui/layout/Section';
import { Sheet } from '../ui/overlays/Sheet';

/** Hidden until the user says otherwise, since a visible value is searched and can show in the list. */
const NEW_FIELD: FieldOptions = { label: '', kind: 'text', hidden: true };

export function AddFieldSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const draft = useStore(editor, (state) => state.draft);
  const suggested = draft ? missingRoles(draft) : [];

  function addSuggested(role: Role): void {
    editor.addTemplateField(role);
    onClose();
  }

  function addCustom(options: FieldOptions): void {
    editor.addCustomField(options);
    onClose();
  }

  return (
    <Sheet title={t('editor.addField')} onClose={onClose}>
      {suggested.length > 0 && (
        <Section title={t('editor.suggested')}>
          <ChipRow>
            {suggested.map((role) => (
              <Chip
                key={role}
                icon={Plus}
                label={t(`roles.${role}`)}
                onPress={() => addSuggested(role)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <FieldOptionsForm initial={NEW_FIELD} submitLabel={t('common.add')} onSubmit={addCustom} />
    </Sheet>
  );
}
