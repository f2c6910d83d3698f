import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useIsSideways } from '../layout/useIsSideways';
import { useTabBarClearance, useTabBarLift } from '../layout/useTabBarClearance';
import { Icon } from '../text/Icon';

export const ADD_BUTTON_SIZE = 56;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats at the trailing edge of its parent, above the tab bar or, where height is scarce, beside it. */
export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const { colors, isWide } = useTheme();
  const styles = useStyles();
  const besideTabBar = useTabBarLift();
  const aboveTabBar = useTabBarClearance();
  // On a wide screen the parent is a side pane, whose edge runs under the tab bar.
  const bottom = useIsSideways() && !isWide ? besideTabBar : aboveTabBar;

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon icon={Plus} size={26} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  button: {
    position: 'absolute',
    end: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
