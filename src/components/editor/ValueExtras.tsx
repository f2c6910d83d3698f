import { type ReactNode } from 'react';

import { CodesPreview } from './CodesPreview';
import { KeyScanner } from './KeyScanner';
import { PasteButton } from './PasteButton';
import { useIsTypedUnderMask } from './useIsTypedUnderMask';
import type { DraftField } from '../../vault/editing/draft';
import { readOneTimeKey } from '../../vault/values/oneTimeKey';
import { seedWords } from '../../vault/values/seedPhrase';
import { Card } from '../ui/layout/Card';
import { OneTimeCode, type OneTimeCodeProps } from '../values/OneTimeCode';
import { SeedWords } from '../values/SeedWords';
import { ValueHint } from '../values/ValueHint';

interface ValueExtrasProps {
  field: DraftField;
  isMasked: boolean;
  onChangeValue: (value: string) => void;
}

/** What stands under an input whose value the app understands. */
export function ValueExtras({ field, isMasked, onChangeValue }: ValueExtrasProps): ReactNode {
  const { role, value } = field;
  const isTypedUnderMask = useIsTypedUnderMask(value, isMasked);

  if (value === '') {
    const isMostlyPasted =
      role === 'recoveryCodes' || role === 'seedPhrase' || role === 'oneTimeKey';
    return (
      <>
        {role === 'oneTimeKey' && <KeyScanner onScan={onChangeValue} />}
        {isMostlyPasted && <PasteButton onPaste={onChangeValue} />}
      </>
    );
  }
  if (isMasked && !isTypedUnderMask) return null;

  return (
    <>
      <ValueHint field={field} />
      {role === 'oneTimeKey' && <KeyPreview keyText={value} hidden={isMasked} />}
      {role === 'seedPhrase' && !isMasked && <SeedWords words={seedWords(value)} />}
      {role === 'recoveryCodes' && !isMasked && <CodesPreview field={field} />}
    </>
  );
}

/** A site asks for the first code at once. A refusal brings its own frame, so it gets no card. */
function KeyPreview(props: OneTimeCodeProps): ReactNode {
  const code = <OneTimeCode {...props} />;
  return typeof readOneTimeKey(props.keyText) === 'string' ? code : <Card>{code}</Card>;
}
