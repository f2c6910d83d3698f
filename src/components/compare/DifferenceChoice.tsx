import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TOUCH_TARGET } from '../../constants/layout';
import { useReveal } from '../../hooks/useReveal';
import { formatDateTime } from '../../i18n/formatDates';
import type { Difference, Side } from '../../vault/merge/combine';
import { titleBeforeConflict } from '../../vault/merge/conflictCopy';
import type { Twins } from '../../vault/merge/twins';
import { cardColorOf } from '../../vault/model/cardColors';
import { isOnlyFile, shownField } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { FieldValue } from '../entry/FieldValue';
import { Mask } from '../entry/Mask';
import { FileLine } from '../files/FileLine';
import { RadioCard } from '../ui/inputs/RadioCard';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { ProseText } from '../ui/text/ProseText';
import { Text } from '../ui/text/Text';
import { ColorValue } from '../values/ColorValue';

const SIDES = ['original', 'copy'] as const;

interface DifferenceChoiceProps {
  twins: Twins;
  difference: Difference;
  chosen: Side;
  onChoose: (side: Side) => void;
}

/** The two versions of one field, side by side. */
export function DifferenceChoice({
  twins,
  difference,
  chosen,
  onChoose,
}: DifferenceChoiceProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [isRevealed, setRevealed] = useReveal();
  const { changedAt, fields, key } = difference;
  const both = SIDES.flatMap((side) => fields?.[side] ?? []).map(shownField);
  const label =
    both[0]?.label ?? t(`editor.${key === 'title' || key === 'color' ? key : 'category'}`);
  const isHidden = both.some((field) => field.hidden && !isOnlyFile(field));

  function valueOf(side: Side): ReactNode {
    const { copy, original } = twins;
    if (key === 'category')
      return <ProseText>{templateLabel(t, templateOf(twins[side]))}</ProseText>;
    if (key === 'color') return <ColorValue color={cardColorOf(twins[side])} />;
    if (key === 'title') {
      return (
        <ProseText>
          {side === 'copy' ? titleBeforeConflict(copy, original) : original.title}
        </ProseText>
      );
    }

    const field = fields?.[side];
    if (!field?.value) return <Text tone="muted">{t('compare.absent')}</Text>;
    if (isOnlyFile(field)) return <FileLine field={field} />;
    return (
      <>
        {field.label !== label && <Text variant="label">{field.label}</Text>}
        {isHidden && !isRevealed ? <Mask /> : <FieldValue field={shownField(field)} />}
      </>
    );
  }

  return (
    <Column>
      <Row justify="space-between" style={{ minHeight: TOUCH_TARGET }}>
        <Text variant="subtitle">{label}</Text>
        {isHidden && (
          <RevealButton
            label={label}
            isRevealed={isRevealed}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </Row>
      <Row role="radiogroup" aria-label={label} wrap gap="sm" align="stretch">
        {SIDES.map((side) => (
          <RadioCard
            key={side}
            title={t(`compare.${side}`)}
            selected={side === chosen}
            onPress={() => onChoose(side)}
          >
            {valueOf(side)}
            <Text variant="caption" tone="muted">
              {formatDateTime(changedAt[side], i18n.language)}
            </Text>
          </RadioCard>
        ))}
      </Row>
    </Column>
  );
}
