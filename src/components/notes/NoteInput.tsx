import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { NoteCount } from './NoteCount';
import { useDraftNote } from './useDraftNote';
import { useLineFormatting } from './useLineFormatting';
import { useFieldFocus } from '../editor/inputOrder';
import type { ValueInputProps } from '../editor/ValueInput';
import { MASK } from '../entry/Mask';
import { IconButton } from '../ui/inputs/IconButton';
import { RevealButton } from '../ui/inputs/RevealButton';
import { TextField } from '../ui/inputs/TextField';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';

/** A note among the form's other fields. A few lines fit here, and a letter opens to the whole screen. */
export function NoteInput({ field, children }: ValueInputProps): ReactNode {
  const { t } = useTranslation();
  const { id: fieldId, label, value } = field;
  const { isRevealed, setRevealed, isCovered, setText, error } = useDraftNote(field);
  const { inputProps } = useLineFormatting(value, setText);
  const input = useRef<TextInput>(null);
  useFieldFocus(fieldId, input, !isCovered);
  // Side by side, the buttons would take half of the text's width.
  const Buttons = isCovered ? Row : Column;

  return (
    <>
      <TextField
        ref={input}
        label={label}
        {...inputProps}
        {...(isCovered && { value: MASK, selection: undefined })}
        editable={!isCovered}
        multiline={!isCovered}
        error={error}
        trailing={
          <Buttons>
            {field.hidden && (
              <RevealButton
                label={label}
                isRevealed={isRevealed}
                onPress={() => setRevealed(!isRevealed)}
              />
            )}
            <IconButton
              icon={Maximize2}
              tone="muted"
              label={t('notes.open', { label })}
              onPress={() => router.navigate({ pathname: '/write-note', params: { fieldId } })}
            />
            {children}
          </Buttons>
        }
      />
      {!isCovered && <NoteCount text={value} />}
    </>
  );
}
