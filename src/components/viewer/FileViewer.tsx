import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';

import { BlackTheme } from './BlackTheme';
import { useHandOver } from './useHandOver';
import { usePlace } from './usePlace';
import { ViewerPage } from './ViewerPage';
import { lockVault } from '../../actions/lock';
import { useApp } from '../../contexts/AppContext';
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
  const app = useApp();
  const handOver = useHandOver(files);
  const [index, show] = usePlace(handOver.allowed, startId);
  const shown = handOver.allowed[index];
  const close = handOver.isOn ? () => lockVault(app) : onClose;

  const onNoneLeft = useEffectEvent(close);
  useLayoutEffect(() => {
    if (!shown) onNoneLeft();
  }, [shown]);

  if (!shown) return null;
  return (
    <Overlay onDismiss={close}>
      <BlackTheme>
        <ViewerPage
          files={handOver.allowed}
          shown={shown}
          isHandedOver={handOver.isOn}
          onShow={show}
          onHandOver={() => handOver.turnOn(shown)}
          onOptions={onOptions && (() => onOptions(shown))}
          onClose={close}
        />
      </BlackTheme>
    </Overlay>
  );
}
