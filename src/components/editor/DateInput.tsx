import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ValueInput, type ValueInputProps } from './ValueInput';
import { useApp } from '../../contexts/AppContext';

export function DateInput(props: ValueInputProps): ReactNode {
  const { t } = useTranslation();
  const isCard = useStore(useApp().editor, ({ draft }) => draft?.category === 'card');

  return (
    <ValueInput {...props} placeholder={t(isCard ? 'editor.monthFormat' : 'editor.dateFormat')} />
  );
}
