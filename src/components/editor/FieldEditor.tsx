import Dices from 'lucide-react-native/icons/dices';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FieldInput } from './FieldInput';
import { FieldMenu } from './FieldMenu';
import { FieldOptionsForm } from './FieldOptionsForm';
import { generatorOfferFor } from './generatorOffer';
import { GeneratorSheet } from './GeneratorSheet';
import { useApp } from '../../contexts/AppContext';
import { useRegionalDates } from '../../hooks/useRegionalDates';
import { type DraftField, type FieldOptions } from '../../vault/editing/draft';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';
import { Sheet } from '../ui/overlays/Sheet';

/** One field of the draft, with the sheets that its buttons open. */
export const FieldEditor = memo(function FieldEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const field = useStore(editor, ({ draft }) => draft?.fields.find((it) => it.id === id));

  const [sheet, setSheet] = useState<'menu' | 'options' | 'generator' | null>(null);
  if (!field) return null;

  const { label } = field;
  const close = (): void => setSheet(null);

  function change(changes: Partial<DraftField>): void {
    editor.changeField(id, changes);
    close();
  }

  return (
    <Column gap="sm">
      <FieldInput field={field}>
        {generatorOfferFor(field) === 'button' && (
          <IconButton
            icon={Dices}
            tone="muted"
            label={t('editor.generate', { label })}
            onPress={() => setSheet('generator')}
          />
        )}
        <IconButton
          icon={EllipsisVertical}
          tone="muted"
          label={t('editor.options', { label })}
          onPress={() => setSheet('menu')}
        />
      </FieldInput>
      {sheet === 'menu' && (
        <FieldMenu
          field={field}
          onChangeOptions={() => setSheet('options')}
          onGenerate={() => setSheet('generator')}
          onClose={close}
        />
      )}
      {sheet === 'options' && <OptionsSheet field={field} onChange={change} onClose={close} />}
      {sheet === 'generator' && (
        <GeneratorSheet field={field} onInsert={(value) => change({ value })} onClose={close} />
      )}
    </Column>
  );
});

interface OptionsSheetProps {
  field: DraftField;
  onChange: (changes: Partial<DraftField>) => void;
  onClose: () => void;
}

function OptionsSheet({ field, onChange, onClose }: OptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const dates = useRegionalDates();
  const { role, value } = field;

  function submit(options: FieldOptions): void {
    onChange({ ...options, value: options.kind === 'date' ? dates.read(value, role) : value });
  }

  return (
    <Sheet title={t('editor.change')} onClose={onClose}>
      <FieldOptionsForm initial={field} submitLabel={t('common.done')} onSubmit={submit} />
    </Sheet>
  );
}
