import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/feedback/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface CutOffWithPasswordSheetProps {
  onAnswer: (cutsOff: boolean) => void;
  onClose: () => void;
}

/** Asked before the password changes, because a cut-off keeps the new one from the old space. */
export function CutOffWithPasswordSheet({
  onAnswer,
  onClose,
}: CutOffWithPasswordSheetProps): ReactNode {
  const { t } = useTranslation();

  function answer(cutsOff: boolean): void {
    onClose();
    onAnswer(cutsOff);
  }

  return (
    <Sheet title={t('cutOff.askTitle')} onClose={onClose}>
      <Notice message={t('cutOff.withPassword')} />
      <SheetOption
        icon={Unplug}
        label={t('cutOff.passwordAndCutOff')}
        onPress={() => answer(true)}
      />
      <SheetOption icon={KeyRound} label={t('cutOff.passwordOnly')} onPress={() => answer(false)} />
    </Sheet>
  );
}
