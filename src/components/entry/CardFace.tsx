import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from './ExpiryBadge';
import { useRevealedIds } from './RevealedFields';
import { CARD_FACES, ON_CARD_FACE } from '../../constants/colors';
import { makeStyles } from '../../contexts/ThemeContext';
import { cardColorOf } from '../../vault/model/cardColors';
import type { Entry } from '../../vault/model/entry';
import { cardFaceOf } from '../../vault/values/faces';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { useIsNarrow } from '../ui/layout/useIsNarrow';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

/** The same for every card, so that it gives nothing away. */
const MASKED_NUMBER = '•••• •••• •••• ••••';

/** The fields below have every value in full, so the face stays small and leaves the PIN in view. */
const PRINT = { numberOfLines: 1, maxFontSizeMultiplier: 1.25, style: { color: ON_CARD_FACE } };

/** A payment card. A screen reader skips the parts that the fields repeat. */
export function CardFace({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { bank, brand, hasNumber, number, holder, expiry } = cardFaceOf(entry, useRevealedIds());
  const fill = { backgroundColor: CARD_FACES[cardColorOf(entry)] };

  return (
    <Column
      gap="md"
      justify="space-between"
      style={[styles.face, hasNumber && !isNarrow && styles.roomy, fill]}
    >
      <Column>
        <Row gap="md" justify="space-between">
          <Text {...PRINT} variant="overline">
            {t('categories.card')}
          </Text>
          {!!brand && (
            <Text {...PRINT} variant="subtitle">
              {brand}
            </Text>
          )}
        </Row>
        <Row aria-hidden>
          <Text {...PRINT} variant="heading">
            {bank ?? entry.title}
          </Text>
        </Row>
      </Column>
      {hasNumber && (
        <Row aria-hidden>
          <SecretText
            numberOfLines={2}
            allowFontScaling={false}
            style={[PRINT.style, styles.number]}
          >
            {number ?? MASKED_NUMBER}
          </SecretText>
        </Row>
      )}
      <Column gap="sm">
        <Row aria-hidden gap="md">
          <Column grow>{!!holder && <Text {...PRINT}>{holder}</Text>}</Column>
          {!!expiry && <SecretText {...PRINT}>{expiry}</SecretText>}
        </Row>
        <ExpiryBadge isUndated entry={entry} />
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({ radius, space, type }) => ({
  face: {
    alignSelf: 'center',
    width: '100%',
    // Any wider, and it would no longer have a card's shape.
    maxWidth: 408,
    padding: space.lg,
    borderRadius: radius.card,
  },
  roomy: { minHeight: 6 * space.xxl, paddingHorizontal: space.lg + space.xs },
  number: { fontSize: type.heading.fontSize, letterSpacing: 1.5 },
}));
