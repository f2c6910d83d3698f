import Heading from 'lucide-react-native/icons/heading';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import type { LineKind } from '../../vault/notes/lines';
import { IconButton } from '../ui/inputs/IconButton';
import { Row } from '../ui/layout/Row';

const TOOLS = [
  { kind: 'heading', icon: Heading },
  { kind: 'bullet', icon: List },
  { kind: 'numbered', icon: ListOrdered },
  { kind: 'checkbox', icon: SquareCheck },
] as const;

interface NoteToolbarProps {
  current: LineKind;
  onToggle: (kind: LineKind) => void;
  /** One more button, for the far end. */
  children?: ReactNode;
}

export function NoteToolbar({ current, onToggle, children }: NoteToolbarProps): ReactNode {
  const { t } = useTranslation();
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <Row>
      <Row grow>
        {TOOLS.map(({ kind, icon }) => (
          <IconButton
            key={kind}
            icon={icon}
            mirrored={kind === 'bullet'}
            label={t(`notes.kinds.${kind}`)}
            selected={kind === current}
            onPress={() => onToggle(kind)}
          />
        ))}
      </Row>
      {children}
      {hasKeyboard && (
        <IconButton
          icon={KeyboardOff}
          tone="muted"
          label={t('notes.hideKeyboard')}
          onPress={KeyboardController.dismiss}
        />
      )}
    </Row>
  );
}
