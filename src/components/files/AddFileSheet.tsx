import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { DocumentCamera } from './DocumentCamera';
import { useFileTask } from './useFileTask';
import { addPickedFile, addPickedPhotos, askForCamera } from '../../actions/bringFiles';
import type { FileOwner } from '../../actions/editFiles';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { formatBytes } from '../../i18n/formatBytes';
import { MAX_FILE_BYTES } from '../../vault/model/limits';
import { Loading } from '../ui/feedback/Loading';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

type Step = 'choosing' | 'cameraRefused' | 'camera' | 'photosRemain' | 'fileRemains';

interface AddFileSheetProps {
  owner: FileOwner;
  onClose: () => void;
}

/** It stays up while it works, so that the editor cannot be saved without what is on its way. */
export function AddFileSheet({ owner, onClose }: AddFileSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const [step, setStep] = useState<Step>('choosing');
  const { run, busy, notice } = useFileTask();
  const { bar, track } = useProgress(t('files.adding'));

  async function openCamera(): Promise<void> {
    setStep((await askForCamera(app, owner)) ? 'camera' : 'cameraRefused');
  }

  async function pickPhotos(): Promise<void> {
    const wereAdded = await track((onProgress) => addPickedPhotos(app, owner, onProgress));
    if (wereAdded) setStep('photosRemain');
  }

  async function pickFile(): Promise<void> {
    if (await addPickedFile(app, owner)) setStep('fileRemains');
  }

  if (step === 'camera') return <DocumentCamera owner={owner} onClose={onClose} />;

  if (step === 'photosRemain' || step === 'fileRemains') {
    return (
      <Sheet title={t('files.added')} onClose={onClose}>
        <Notice announced message={t(`files.${step}`)} />
        {owner.isDraft && <Notice tone="warning" message={t('files.saveFirst')} />}
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  if (busy)
    return (
      <Sheet busy title={t('files.add')} onClose={onClose}>
        {bar ?? <Loading />}
      </Sheet>
    );

  return (
    <Sheet title={t('files.add')} onClose={onClose}>
      {notice}
      {step === 'cameraRefused' && (
        <Notice
          announced
          tone="warning"
          message={t('files.noCamera')}
          action={{
            label: t('reminders.openSettings'),
            onPress: () => run(() => Linking.openSettings()),
          }}
        />
      )}
      <SheetOption
        icon={Camera}
        label={t('files.fromCamera')}
        description={t('files.fromCameraHint')}
        onPress={() => run(openCamera)}
      />
      <SheetOption
        icon={Images}
        label={t('files.fromPhotos')}
        description={t('files.fromPhotosHint')}
        onPress={() => run(pickPhotos)}
      />
      <SheetOption
        icon={FolderOpen}
        label={t('files.fromFiles')}
        description={t('files.fromFilesHint', { size: formatBytes(MAX_FILE_BYTES, i18n) })}
        onPress={() => run(pickFile)}
      />
    </Sheet>
  );
}
