import FileIcon from 'lucide-react-native/icons/file';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { App } from '../../actions/app';
import { kindOf } from '../../vault/files/kinds';
import type { FileRef, LabelledFile } from '../../vault/model/fileRef';
import { Picture } from '../files/Picture';
import { useFromFile } from '../files/useFromFile';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Loading } from '../ui/feedback/Loading';

export interface Size {
  width: number;
  height: number;
}

const openWhole = (app: App, file: FileRef): Promise<Uint8Array | null> => app.files.open(file);

export function PictureSlide({ file, label, stage }: LabelledFile & { stage: Size }): ReactNode {
  const { t } = useTranslation();
  const loaded = useFromFile(file, openWhole);
  const [{ width, height }, setShape] = useState(stage);

  if (loaded === 'loading') return <Loading />;
  if (typeof loaded === 'string' || kindOf(file) !== 'picture') {
    return <EmptyState icon={FileIcon} title={t('viewer.problems.undecodable.title')} />;
  }
  return (
    <Picture
      bytes={loaded}
      type={file.type}
      alt={label}
      contentFit="contain"
      onLoad={({ source }) => setShape(source)}
      style={fitContainer(width / height, stage)}
    />
  );
}
