import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { useStore } from 'zustand';

import { CodesPreview } from './CodesPreview';
import { useScrollToProblem } from './useScrollToProblem';
import { useStores } from '../../contexts/AppContext';
import type { DraftField } from '../../vault/editing/draft';
import type { FieldKind } from '../../vault/entry';
import { failsCheckDigit } from '../../vault/values/cards';
import { isProse } from '../../vault/values/fieldText';
import { MASK } from '../entry/Mask';
import { RevealButton } from '../ui/RevealButton';
import { TextField } from '../ui/TextField';

const KEYBOARDS: Partial<Record<FieldKind, KeyboardTypeOptions>> = {
  number: 'number-pad',
  pin: 'number-pad',
  // These are the number pads that have a slash and a dash.
  date: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
};

interface ValueInputProps {
  field: DraftField;
  /** More buttons for the end of the input. */
  children: ReactNode;
}

export function ValueInput({ field, children }: ValueInputProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useStores();
  const { id, label, kind, role, value } = field;
  const problem = useStore(editor, ({ problems }) => problems?.fields[id]);
  const isCard = useStore(editor, ({ draft }) => draft?.category === 'card');
  const input = useScrollToProblem(id);

  // Long text cannot be typed under a mask, so an empty one starts out revealed.
  const isMultiline = kind === 'multiline';
  const [isRevealed, setRevealed] = useState(isMultiline && value === '');
  const isMasked = field.hidden && !isRevealed;
  const isCovered = isMasked && isMultiline;
  const setValue = (text: string): void => editor.changeField(id, { value: text });

  return (
    <>
      <TextField
        ref={input}
        label={label}
        value={isCovered ? MASK : value}
        onChangeText={setValue}
        editable={!isCovered}
        multiline={isMultiline && !isCovered}
        secureTextEntry={isMasked && !isMultiline}
        mono={!isProse(field)}
        keyboardType={KEYBOARDS[kind]}
        placeholder={
          kind === 'date' ? t(isCard ? 'editor.monthFormat' : 'editor.dateFormat') : undefined
        }
        hint={role === 'cardNumber' && failsCheckDigit(value) ? t('editor.checkDigit') : undefined}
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
      {role === 'recoveryCodes' && !isMasked && <CodesPreview text={value} onPaste={setValue} />}
    </>
  );
}
