import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AddFieldSheet } from './AddFieldSheet';
import { FieldEditor } from './FieldEditor';
import { useApp } from '../../contexts/AppContext';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { Section } from '../ui/layout/Section';

/** Watches only the fields' IDs, so that typing in one field renders no other. */
export function FieldInputs(): ReactNode {
  const { t } = useTranslation();
  const ids = useStore(
    useApp().editor,
    useShallow(({ draft }) => draft?.fields.map(({ id }) => id) ?? []),
  );
  const [isAdding, setAdding] = useState(false);

  return (
    <Section title={t('editor.fields')}>
      <Column gap="lg">
        {ids.map((id) => (
          <FieldEditor key={id} id={id} />
        ))}
        <Button
          label={t('editor.addField')}
          icon={Plus}
          variant="secondary"
          onPress={() => setAdding(true)}
        />
      </Column>
      {isAdding && <AddFieldSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
