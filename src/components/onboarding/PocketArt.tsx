import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { Category } from '../../vault/entry';
import { PocketShapes } from '../brand/PocketShapes';
import { CATEGORY_LOOKS } from '../entry/categories';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';

const POCKET = { width: 135, height: 150 };
const CARD = { width: 56, height: 100 };
const TILTS = ['-14deg', '0deg', '14deg'];
/** On a shorter screen the words need the room. */
const MIN_SCREEN_HEIGHT = 780;

/** The app's pocket, with three cards tucked into it. */
export function PocketArt({ cards }: { cards: readonly Category[] }): ReactNode {
  const { colors, hues, isRtl } = useTheme();
  const styles = useStyles();
  if (useWindowDimensions().height < MIN_SCREEN_HEIGHT) return null;

  return (
    <Column aria-hidden grow align="center" justify="center">
      <View style={[styles.cards, { flexDirection: isRtl ? 'row-reverse' : 'row' }]}>
        {cards.map((category, index) => (
          <View
            key={category}
            style={[styles.card, { transform: [{ rotate: TILTS[index] ?? '0deg' }] }]}
          >
            <Icon
              icon={CATEGORY_LOOKS[category].icon}
              size={26}
              color={hues[CATEGORY_LOOKS[category].hue]}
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
