import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useFieldFocus, useNextKey } from './inputOrder';
import { capitalsFor, keyboardFor } from './keyboardFor';
import { ValueExtras } from './ValueExtras';
import { useApp } from '../../contexts/AppContext';
import { useReveal } from '../../hooks/useReveal';
import type { DraftField } from '../../vault/editing/draft';
import { isProse } from '../../vault/values/fieldText';
import { MASK } from '../entry/Mask';
import { RevealButton } from '../ui/inputs/RevealButton';
import { TextField } from '../ui/inputs/TextField';

export interface ValueInputProps {
  field: DraftField;
  placeholder?: string;
  /** It may tell of the value, so it shows only while that does. */
  hint?: string;
  onChangeValue?: (text: string) => void;
  /** More buttons for the end of the input. */
  children: ReactNode;
}

export function ValueInput({
  field,
  placeholder,
  hint,
  onChangeValue,
  children,
}: ValueInputProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const { id, label, kind, value } = field;
  const problem = useStore(editor, ({ problems }) => problems?.fields[id]);
  const input = useRef<TextInput>(null);

  const [isRevealed, setRevealed] = useReveal();
  const isMasked = field.hidden && !isRevealed;
  // A one-line input would run the lines together, so a value that has had several keeps its room.
  const [hadLines, setHadLines] = useState(false);
  if (!hadLines && value.includes('\n')) setHadLines(true);
  const isMultiline = kind === 'multiline' || hadLines;
  const isCovered = isMasked && isMultiline && value !== '';

  // Long text cannot be typed under a mask.
  function setValue(text: string): void {
    if (isMultiline) setRevealed(true);
    if (onChangeValue) onChangeValue(text);
    else editor.changeField(id, { value: text });
  }

  // iOS empties a masked input at the first keystroke after it was focused or masked again. So a
  // value is revealed for editing, and masking it takes the focus away.
  function revealForEditing(): void {
    if (value !== '') setRevealed(true);
  }
  useEffect(() => {
    if (isMasked) input.current?.blur();
  }, [input, isMasked]);
  useFieldFocus(id, input, !isCovered);
  const nextKey = useNextKey(id);

  return (
    <>
      <TextField
        ref={input}
        label={label}
        value={isCovered ? MASK : value}
        onChangeText={setValue}
        onFocus={revealForEditing}
        editable={!isCovered}
        multiline={isMultiline && !isCovered}
        secureTextEntry={isMasked && !isMultiline}
        mono={!isProse(field)}
        keyboardType={keyboardFor(isMultiline ? { ...field, kind: 'multiline' } : field, isMasked)}
        autoCapitalize={capitalsFor(field)}
        {...(!isMultiline && nextKey)}
        placeholder={placeholder}
        hint={isMasked ? undefined : hint}
        error={problem && t(`problems.${problem}`)}
        trailing={
          <>
            {field.hidden && (
              <RevealButton
                label={label}
                isRevealed={isRevealed}
                onPress={() => setRevealed(!isRevealed)}
              />
            )}
            {children}
          </>
        }
      />
      <ValueExtras field={field} isMasked={isMasked} onChangeValue={setValue} />
    </>
  );
}
