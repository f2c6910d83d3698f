import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import { FieldValue } from './FieldValue';
import { largeTypeAction } from './largeTypeAction';
import { useFieldReveal } from './RevealedFields';
import { UnderRow } from './UnderRow';
import type { Field } from '../../vault/model/entry';
import { isProse } from '../../vault/values/fieldText';
import { ibanOf } from '../../vault/values/iban';
import { isSeedPhrase } from '../../vault/values/seedPhrase';
import { Column } from '../ui/layout/Column';
import { LargeCode } from '../values/LargeCode';
import { ValueHint } from '../values/ValueHint';

/** A card number with its spaces. Any longer code gets the card's whole width. */
const MAX_LENGTH_BESIDE_BUTTONS = 19;

interface FieldViewProps {
  field: Field;
  /** Large type reads the field from this live entry. Without one, it is not offered. */
  entryId?: string;
  isLarge?: boolean;
  /** Always in view, under the row. */
  summary?: ReactNode;
  /** Takes the place of the plain value, once that may be shown. */
  children?: ReactNode;
}

/** A stored field with its buttons. A hidden value is not rendered at all until it is revealed. */
export function FieldView({
  field,
  entryId,
  isLarge,
  summary,
  children,
}: FieldViewProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useFieldReveal(field.id);
  const isShown = isRevealed || !field.hidden;
  const value = isLarge ? <LargeCode>{field.value}</LargeCode> : <FieldValue field={field} />;

  return (
    <Column>
      <FieldRow
        field={field}
        views={entryId ? [largeTypeAction(t, entryId, field, isShown)] : []}
        isLarge={isLarge}
        isBelow={!children && needsWholeWidth(field)}
        isRevealed={isRevealed}
        onReveal={setRevealed}
      >
        {!children && value}
      </FieldRow>
      {summary}
      {isShown && !!children && <UnderRow>{children}</UnderRow>}
      {/* A card's hint speaks of saving, so only the editor gives it. */}
      {isShown && field.role !== 'cardNumber' && <ValueHint field={field} />}
    </Column>
  );
}

function needsWholeWidth(field: Field): boolean {
  if (ibanOf(field) || isSeedPhrase(field)) return true;
  // A name wraps well at its spaces, where a code or a note does not.
  const isShortProse = field.kind === 'text' && isProse(field);
  return !isShortProse && field.value.length > MAX_LENGTH_BESIDE_BUTTONS;
}
