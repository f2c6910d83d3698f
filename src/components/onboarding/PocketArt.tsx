import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { Category } from '../../vault/model/entry';
import { PocketShapes } from '../brand/PocketShapes';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { Column } from '../ui/layout/Column';
import { Icon } from '../ui/text/Icon';

const POCKET = { width: 135, height: 150 };
const CARD = { width: 56, height: 100 };
const TILTS = ['-14deg', '0deg', '14deg'];
const HEIGHT = POCKET.height + CARD.height / 2;
const MIN_SCALE = 0.5;

/** The app's pocket, with three cards tucked into it. It fits the room that the words leave. */
export function PocketArt({ cards }: { cards: readonly Category[] }): ReactNode {
  const { colors, hues, isRtl } = useTheme();
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const scale = Math.min(1, room / HEIGHT);

  return (
    <Column
      aria-hidden
      grow
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      {scale >= MIN_SCALE && (
        <Column align="center" style={{ position: 'absolute', transform: [{ scale }] }}>
          <View style={[styles.cards, { flexDirection: isRtl ? 'row-reverse' : 'row' }]}>
            {cards.map((category, index) => (
              <View
                key={category}
                style={[styles.card, { transform: [{ rotate: TILTS[index] ?? '0deg' }] }]}
              >
                <Icon
                  icon={TEMPLATE_LOOKS[category].icon}
                  size={26}
                  color={hues[TEMPLATE_LOOKS[category].hue]}
                />
              </View>
            ))}
          </View>
          <View>
            <Svg {...POCKET} viewBox="14 13 36 40">
              <PocketShapes cloth={colors.primary} thread={colors.onPrimary} />
            </Svg>
          </View>
        </Column>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  cards: { marginBottom: -CARD.height / 2 },
  card: {
    ...CARD,
    alignItems: 'center',
    paddingTop: 12,
    marginHorizontal: -12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    transformOrigin: 'bottom',
  },
}));
