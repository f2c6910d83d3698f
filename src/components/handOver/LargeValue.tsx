import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeType } from './LargeType';
import { LargeWords } from './LargeWords';
import { useRegionalDates } from '../../hooks/useRegionalDates';
import type { Field } from '../../vault/model/entry';
import { textToCopy } from '../../vault/values/fieldText';
import { hasCodes, remainingCodes } from '../../vault/values/recoveryCodes';
import { isSeedPhrase, seedWords } from '../../vault/values/seedPhrase';

interface LargeValueProps {
  field: Field;
  startsShown: boolean;
}

/** Picks what of a field goes in large type: its words, its next code or its characters. */
export function LargeValue({ field, startsShown }: LargeValueProps): ReactNode {
  const { t } = useTranslation();
  const dates = useRegionalDates();
  // Chosen once, or a tick from another device would show a second code to whoever is looking.
  const [nextCode] = useState(() => (hasCodes(field) ? remainingCodes(field)[0] : undefined));

  if (isSeedPhrase(field))
    return (
      <LargeWords title={field.label} words={seedWords(field.value)} startsShown={startsShown} />
    );
  if (nextCode)
    return <LargeType title={t('codes.next')} text={nextCode} startsShown={startsShown} />;
  const text = field.kind === 'date' ? dates.write(field.value) : textToCopy(field);
  return <LargeType title={field.label} text={text} startsShown={startsShown} />;
}
