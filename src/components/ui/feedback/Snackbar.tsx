import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { type Status, STATUSES } from './statuses';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { FadeIn } from '../layout/FadeIn';
import { useTabBarClearance } from '../layout/useTabBarClearance';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const VISIBLE_MILLISECONDS = 3000;

export type ShowSnackbar = (message: string, tone?: Status) => void;

interface Snack {
  message: string;
  status: Status;
}

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Goes around the OverlayHost, so that a sheet can show a snackbar and does not cover it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [snack, setSnack] = useState<Snack | null>(null);

  const show = useCallback<ShowSnackbar>((message, status = 'success') => {
    setSnack({ message, status });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(() => setSnack(null), VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [snack]);

  return (
    <SnackbarContext value={show}>
      {children}
      {snack && <Snackbar key={snack.message} {...snack} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const show = use(SnackbarContext);
  if (!show) throw new Error('useSnackbar needs a SnackbarProvider above it');
  return show;
}

function Snackbar({ message, status }: Snack): ReactNode {
  const { inverse } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarClearance();
  const { icon, tone } = STATUSES[status];

  return (
    <KeyboardStickyView style={[styles.dock, { bottom }]}>
      <FadeIn role="status" style={styles.bar}>
        <Icon icon={icon} color={inverse[tone]} />
        <Text style={{ color: inverse.text }}>{message}</Text>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ inverse, space, radius, shadows }) => ({
  dock: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    minHeight: 56,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.snackbar,
    backgroundColor: inverse.quiet,
    boxShadow: shadows.raised,
  },
}));
