import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlackTheme } from './BlackTheme';
import { SendButtons } from './SendButtons';
import { StampForm } from './StampForm';
import { outgoingName } from '../../vault/files/outgoingName';
import type { FileContent } from '../../vault/files/storedFiles';
import { Notice } from '../ui/feedback/Notice';
import { Overlay } from '../ui/overlays/Overlay';
import { Sheet } from '../ui/overlays/Sheet';
import { ProseText } from '../ui/text/ProseText';

interface SendCopyProps {
  label: string;
  content: FileContent;
  offersStamp: boolean;
  onClose: () => void;
}

export function SendCopy({ label, content, offersStamp, onClose }: SendCopyProps): ReactNode {
  const { t } = useTranslation();

  return offersStamp ? (
    <Overlay onDismiss={onClose}>
      <BlackTheme>
        <StampForm label={label} picture={content} onClose={onClose} />
      </BlackTheme>
    </Overlay>
  ) : (
    <Sheet title={t('send.title')} onClose={onClose}>
      <ProseText>{outgoingName(label, content)}</ProseText>
      <Notice tone="warning" message={t('send.notEncrypted')} />
      <SendButtons label={label} makeCopy={async () => content} onSaved={onClose} />
    </Sheet>
  );
}
