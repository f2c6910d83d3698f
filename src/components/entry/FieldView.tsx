import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValue } from './FieldValue';
import { ValueRow } from './ValueRow';
import { useCopy } from '../../hooks/useCopy';
import { useReveal } from '../../hooks/useReveal';
import type { Field } from '../../vault/model/entry';
import { isProse, textToCopy } from '../../vault/values/fieldText';
import { ibanOf } from '../../vault/values/iban';
import { isSeedPhrase } from '../../vault/values/seedPhrase';
import { wifiChoiceOf } from '../../vault/values/wifiOptions';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';
import { ValueHint } from '../values/ValueHint';

/** A value any longer gets the card's whole width, under the buttons. */
const MAX_LENGTH_BESIDE_BUTTONS = 15;

export interface FieldViewProps {
  field: Field;
  onLargeType?: (field: Field, isShown: boolean) => void;
  /** Always in view, above a long value. */
  summary?: ReactNode;
  /** Takes the place of the plain value, once that may be shown. */
  children?: ReactNode;
}

/** A stored field with its buttons. A hidden value is not rendered at all until it is revealed. */
export function FieldView({ field, onLargeType, summary, children }: FieldViewProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isRevealed, setRevealed] = useReveal();
  const { label } = field;
  const isShown = isRevealed || !field.hidden;
  const isBelow = !!children || needsWholeWidth(field);
  const isChoice = wifiChoiceOf(field) !== undefined;

  const buttons = (
    <>
      {' '}
      {onLargeType && !isChoice && (
        <IconButton
          icon={Maximize2}
          tone="muted"
          label={t('largeType.open', { label })}
          onPress={() => onLargeType(field, isShown)}
        />
      )}
      {!isChoice && (
        <IconButton
          icon={Copy}
          tone="accent"
          label={t('common.copy', { label })}
          onPress={() => copy(textToCopy(field))}
        />
      )}
    </>
  );

  return (
    <Column gap="xs">
      <ValueRow
        label={label}
        hidden={field.hidden}
        isRevealed={isRevealed}
        onReveal={setRevealed}
        buttons={buttons}
      >
        {!isBelow && <FieldValue field={field} />}
      </ValueRow>
      {summary}
      {isShown && isBelow && (children ?? <FieldValue field={field} />)}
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
