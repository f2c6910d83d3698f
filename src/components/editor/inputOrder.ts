import { createContext, use, useEffect, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { inputFields, type Draft } from '../../vault/editing/draft';

/** The text inputs that are on the form, by their field's ID. */
export type Inputs = Map<string, RefObject<TextInput | null>>;

export const InputsContext = createContext<Inputs | null>(null);

/** Lets Next reach this input, and gives it the focus if its field has just been added. */
export function useFieldFocus(
  id: string,
  input: RefObject<TextInput | null>,
  isEditable: boolean,
): void {
  const inputs = use(InputsContext);
  const wasAdded = useStore(useApp().editor, ({ addedId }) => addedId === id);

  useEffect(() => {
    if (isEditable) inputs?.set(id, input);
    return () => void inputs?.delete(id);
  }, [id, input, inputs, isEditable]);

  useEffect(() => {
    if (wasAdded) input.current?.focus();
  }, [input, wasAdded]);
}

/** The keyboard's Next key for a field's input or, with no ID, for the title. */
export function useNextKey(id?: string): TextInputProps {
  const { t } = useTranslation();
  const { editor } = useApp();
  const inputs = use(InputsContext);
  const isLast = useStore(editor, ({ draft }) => idsAfter(draft, id).length === 0);

  function focusNext(): void {
    const [next] = idsAfter(editor.getState().draft, id).flatMap(
      (laterId) => inputs?.get(laterId)?.current ?? [],
    );
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  // iOS's number pads have no return key. React Native puts one above them, and never relabels it.
  const numberPad = { inputAccessoryViewButtonLabel: t('editor.next') };
  if (isLast) return { ...numberPad, returnKeyType: 'done' };
  return {
    ...numberPad,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNext,
  };
}

function idsAfter(draft: Draft | null, id: string | undefined): string[] {
  const ids = draft ? inputFields(draft).map((field) => field.id) : [];
  return id ? ids.slice(ids.indexOf(id) + 1) : ids;
}
