import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_SIZE } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Icon } from '../text/Icon';

const HEIGHT = ICON_SIZE.small;

/** A rule with a chevron, for an edge that content continues under. It takes no room. */
export function MoreBelow(): ReactNode {
  const styles = useStyles();

  return (
    <View testID="more-below" style={styles.edge}>
      <View style={styles.rule} />
      <View style={styles.pill}>
        <Icon icon={ChevronDown} size={ICON_SIZE.small} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  edge: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEIGHT,
    marginVertical: -HEIGHT / 2,
    pointerEvents: 'none',
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  pill: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    // In the gutter, where it covers no words.
    marginEnd: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
}));
