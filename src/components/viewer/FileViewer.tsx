import { useEffect, useState, type ReactNode } from 'react';

import { BlackPage } from './BlackPage';
import { FileGallery } from './FileGallery';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Overlay } from '../ui/overlays/Overlay';

interface FileViewerProps {
  /** May change while the viewer is open. It closes when none is left. */
  files: LabelledFile[];
  /** The ID of the field to show first. */
  startId: string;
  onClose: () => void;
  /** Adds a menu button. */
  onOptions?: (file: LabelledFile) => void;
}

/** Covers the screen for as long as it is mounted. It has no route, so drafts can use it too. */
export function FileViewer({ files, startId, onClose, onOptions }: FileViewerProps): ReactNode {
  const [place, setPlace] = useState({ id: startId, index: 0 });
  const found = files.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, files.length - 1);
  const shown = files[index];
  if (shown && (shown.id !== place.id || index !== place.index)) setPlace({ id: shown.id, index });

  useEffect(() => {
    if (!shown) onClose();
  }, [onClose, shown]);

  function goTo(next: number): void {
    const file = files[next];
    if (file) setPlace({ id: file.id, index: next });
  }

  if (!shown) return null;
  return (
    <Overlay onDismiss={onClose}>
      <BlackPage label={shown.label}>
        <ViewerHeader
          shown={shown}
          index={index}
          count={files.length}
          onClose={onClose}
          onOptions={onOptions}
        />
        <FileGallery
          key={files.map(({ id }) => id).join()}
          files={files}
          index={index}
          onGoTo={goTo}
        />
        <ViewerFooter index={index} count={files.length} onGoTo={goTo} />
      </BlackPage>
    </Overlay>
  );
}
