import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ON_CARD_FACE } from '../../constants/colors';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { chunk } from '../../lib/chunk';
import { CARD_COLORS, cardColorOf } from '../../vault/model/cardColors';
import { Touchable } from '../ui/inputs/Touchable';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';
import { Swatch } from '../values/Swatch';

/** Where one line is too short, the swatches wrap into two even ones. */
const HALVES = chunk([...CARD_COLORS], CARD_COLORS.length / 2);

/** The colour of a card's face. Other entries have none. */
export function ColorPicker(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const styles = useStyles();
  const chosen = useStore(editor, ({ draft }) => draft?.category === 'card' && cardColorOf(draft));
  if (!chosen) return null;

  return (
    <Column gap="xs">
      <Row wrap gap="sm">
        <Text variant="label" tone="secondary">
          {t('editor.color')}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`colors.${chosen}`)}
        </Text>
      </Row>
      <Row wrap role="radiogroup" aria-label={t('editor.color')}>
        {HALVES.map((half, index) => (
          <Row key={index}>
            {half.map((color) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={t(`colors.${color}`)}
                aria-checked={color === chosen}
                onPress={() => color !== chosen && editor.setColor(color)}
                style={[styles.ring, color === chosen && styles.chosen]}
              >
                <Swatch color={color} size={34}>
                  {color === chosen && <Icon icon={Check} color={ON_CARD_FACE} />}
                </Swatch>
              </Touchable>
            ))}
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.text },
}));
