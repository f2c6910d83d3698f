import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { RenameDialog } from './RenameDialog';
import { useFileTask } from './useFileTask';
import { rotatePicture } from '../../actions/bringFiles';
import { editFiles, type FileOwner } from '../../actions/editFiles';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { QuarterTurn } from '../../services/pictures';
import { withoutField } from '../../vault/editing/draft';
import { withFileMoved } from '../../vault/editing/draftFiles';
import { kindOf } from '../../vault/files/kinds';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Loading } from '../ui/feedback/Loading';
import { Dialog } from '../ui/overlays/Dialog';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface FileOptionsProps {
  owner: FileOwner;
  field: LabelledFile;
  files: LabelledFile[];
  onClose: () => void;
}

export function FileOptions({ owner, field, files, onClose }: FileOptionsProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { isRtl } = useTheme();
  const [question, setQuestion] = useState<'rename' | 'remove' | null>(null);
  const { run, busy, notice } = useFileTask();
  const { id, label } = field;
  const position = files.indexOf(field) + 1;

  async function rotate(turn: QuarterTurn): Promise<void> {
    await rotatePicture(app, owner, field, turn);
    onClose();
  }

  async function move(step: -1 | 1): Promise<void> {
    await editFiles(app, owner, (draft) => withFileMoved(draft, id, step));
    AccessibilityInfo.announceForAccessibility(
      t('editor.moved', { position: position + step, total: files.length }),
    );
    onClose();
  }

  async function remove(): Promise<void> {
    await editFiles(app, owner, (draft) => withoutField(draft, id));
    onClose();
  }

  if (question === 'rename') return <RenameDialog owner={owner} field={field} onClose={onClose} />;

  if (question === 'remove') {
    return (
      <Dialog
        icon={Trash2}
        tone="danger"
        title={t('editor.removeTitle', { label })}
        message={owner.isDraft ? undefined : t('files.removeMessage')}
        confirmLabel={t('files.remove')}
        busy={busy}
        onConfirm={() => run(remove)}
        onCancel={onClose}
      >
        {notice}
      </Dialog>
    );
  }

  if (busy) {
    return (
      <Sheet busy title={label} onClose={onClose}>
        <Loading />
      </Sheet>
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {notice}
      <SheetOption icon={Pencil} label={t('files.rename')} onPress={() => setQuestion('rename')} />
      {kindOf(field.file) === 'picture' && (
        <>
          <SheetOption
            icon={RotateCcw}
            label={t('files.rotateLeft')}
            onPress={() => run(() => rotate(-90))}
          />
          <SheetOption
            icon={RotateCw}
            label={t('files.rotateRight')}
            onPress={() => run(() => rotate(90))}
          />
        </>
      )}
      {position > 1 && (
        <SheetOption
          icon={isRtl ? ArrowRight : ArrowLeft}
          label={t('files.moveEarlier')}
          onPress={() => run(() => move(-1))}
        />
      )}
      {position < files.length && (
        <SheetOption
          icon={isRtl ? ArrowLeft : ArrowRight}
          label={t('files.moveLater')}
          onPress={() => run(() => move(1))}
        />
      )}
      <SheetOption
        danger
        icon={Trash2}
        label={t('files.remove')}
        onPress={() => setQuestion('remove')}
      />
    </Sheet>
  );
}
