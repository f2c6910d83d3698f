import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Dices from 'lucide-react-native/icons/dices';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { generatorOfferFor } from './generatorOffer';
import { useApp } from '../../contexts/AppContext';
import { inputFields, type DraftField } from '../../vault/editing/draft';
import { Dialog } from '../ui/overlays/Dialog';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface FieldMenuProps {
  field: DraftField;
  onChangeOptions: () => void;
  onGenerate: () => void;
  onClose: () => void;
}

export function FieldMenu({
  field,
  onChangeOptions,
  onGenerate,
  onClose,
}: FieldMenuProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const draft = useStore(editor, (state) => state.draft);
  const fields = draft ? inputFields(draft) : [];
  const position = fields.findIndex(({ id }) => id === field.id) + 1;
  const total = fields.length;
  const [isRemoving, setRemoving] = useState(false);
  const remove = (): void => editor.removeField(field.id);

  function move(step: -1 | 1): void {
    editor.moveField(field.id, step);
    AccessibilityInfo.announceForAccessibility(
      t('editor.moved', { position: position + step, total }),
    );
    onClose();
  }

  if (isRemoving) {
    return (
      <Dialog
        icon={Trash2}
        tone="danger"
        title={t('editor.removeTitle', { label: field.label })}
        message={t('editor.removeMessage')}
        confirmLabel={t('editor.remove')}
        onConfirm={remove}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={field.label} onClose={onClose}>
      <SheetOption icon={Pencil} label={t('editor.change')} onPress={onChangeOptions} />
      {generatorOfferFor(field) !== 'none' && (
        <SheetOption icon={Dices} label={t('editor.generateValue')} onPress={onGenerate} />
      )}
      <SheetOption
        icon={ArrowUp}
        label={t('editor.moveUp')}
        disabled={position === 1}
        onPress={() => move(-1)}
      />
      <SheetOption
        icon={ArrowDown}
        label={t('editor.moveDown')}
        disabled={position === total}
        onPress={() => move(1)}
      />
      <SheetOption
        danger
        icon={Trash2}
        label={t('editor.remove')}
        onPress={field.value === '' ? remove : () => setRemoving(true)}
      />
    </Sheet>
  );
}
