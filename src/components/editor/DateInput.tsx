import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DateSheet } from './DateSheet';
import { ValueInput, type ValueInputProps } from './ValueInput';
import { useApp } from '../../contexts/AppContext';
import { useOnLeave } from '../../hooks/useOnLeave';
import { useRegionalDates } from '../../hooks/useRegionalDates';
import { dateInWords } from '../../vault/rowWords';
import { parseDate } from '../../vault/values/dates';
import { joinDateParts } from '../../vault/values/typedDates';
import { IconButton } from '../ui/inputs/IconButton';

/** Shows a date in the region's order, and gives the draft one that means the same anywhere. */
export function DateInput({ field, children, ...props }: ValueInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { editor } = useApp();
  const dates = useRegionalDates();
  const { id, label, role, value } = field;
  const isCard = useStore(editor, ({ draft }) => draft?.category === 'card');
  // The text stays as it was typed for as long as the draft holds the value made from it.
  const [typed, setTyped] = useState<{ text: string; value: string } | null>(null);
  const [isPicking, setPicking] = useState(false);
  // The calendar shows the date, so it goes when a hidden value is masked again.
  useOnLeave(() => {
    if (field.hidden) setPicking(false);
  });

  const shownText = typed?.value === value ? typed.text : dates.write(value);
  const isCardExpiry = isCard && role === 'expiry';
  const letters = { day: t('dates.day'), month: t('dates.month'), year: t('dates.year') };
  const pattern = isCardExpiry ? t('editor.monthFormat') : joinDateParts(letters, dates.style);
  const date = parseDate(value);

  function hint(): string | undefined {
    if (date === null) return value === '' ? undefined : pattern;
    return dateInWords(date, i18n.language);
  }

  function type(text: string): void {
    const next = dates.read(text, role);
    setTyped({ text, value: next });
    editor.changeField(id, { value: next });
  }

  function pick(day: string): void {
    setTyped(null);
    setPicking(false);
    editor.changeField(id, { value: day });
  }

  return (
    <>
      <ValueInput
        {...props}
        field={{ ...field, value: shownText }}
        placeholder={pattern}
        hint={hint()}
        onChangeValue={type}
      >
        {!isCardExpiry && (
          <IconButton
            icon={CalendarDays}
            tone="muted"
            label={t('dates.pick', { label })}
            onPress={() => setPicking(true)}
          />
        )}
        {children}
      </ValueInput>
      {isPicking && (
        <DateSheet title={label} date={date} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
