import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldOptionsForm } from './FieldOptionsForm';
import { useApp } from '../../contexts/AppContext';
import { missingRoles, type FieldOptions } from '../../vault/editing/draft';
import type { Role } from '../../vault/model/roles';
import { templateOf } from '../../vault/model/templates';
import { roleLabel } from '../../vault/model/templateWords';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { Section } from '../ui/layout/Section';
import { Sheet } from '../ui/overlays/Sheet';

/** Hidden until the user says otherwise, since a visible value is searched and can show in the list. */
const NEW_FIELD: FieldOptions = { label: '', kind: 'text', hidden: true };

/** These come only as a pair, and any number of times. */
const QUESTION: Role[] = ['question', 'answer'];

export function AddField(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const template = useStore(editor, ({ draft }) => draft && templateOf(draft));
  const missing = useStore(
    editor,
    useShallow(({ draft }) => (draft ? missingRoles(draft) : [])),
  );
  const [isNaming, setNaming] = useState(false);
  if (!template) return null;

  function addOwn(options: FieldOptions): void {
    editor.addCustomField(options);
    setNaming(false);
  }

  return (
    <Section title={t('editor.addField')}>
      <ChipWrap>
        {template === 'securityQuestions' && (
          <Chip
            icon={Plus}
            label={t('editor.anotherQuestion')}
            onPress={() => editor.addTemplateFields(QUESTION)}
          />
        )}
        {missing
          .filter((role) => !QUESTION.includes(role))
          .map((role) => (
            <Chip
              key={role}
              icon={Plus}
              label={roleLabel(t, template, role)}
              spokenLabel={t('editor.addNamedField', { label: roleLabel(t, template, role) })}
              onPress={() => editor.addTemplateFields([role])}
            />
          ))}
        <Chip icon={Pencil} label={t('editor.ownField')} onPress={() => setNaming(true)} />
      </ChipWrap>
      {isNaming && (
        <Sheet title={t('editor.ownField')} onClose={() => setNaming(false)}>
          <FieldOptionsForm initial={NEW_FIELD} submitLabel={t('common.add')} onSubmit={addOwn} />
        </Sheet>
      )}
    </Section>
  );
}
