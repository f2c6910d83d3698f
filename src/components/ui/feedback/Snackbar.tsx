import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  Pressable,
  type Text as NativeText,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { type Status, STATUSES } from './statuses';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { ADD_BUTTON_SIZE } from '../inputs/AddButton';
import { Touchable } from '../inputs/Touchable';
import { useTapGuard } from '../inputs/useTapGuard';
import { FadeIn } from '../layout/FadeIn';
import { useTabBarClearance } from '../layout/useTabBarClearance';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const VISIBLE_MILLISECONDS = 3000;
const WITH_ACTION_MILLISECONDS = 10_000;

interface SnackbarAction {
  label: string;
  /** The snackbar stays, with a spinner, until this resolves. */
  onPress: () => Promise<void>;
  /** The snackbar goes early when this resolves. */
  endsWith: Promise<void>;
}

export type ShowSnackbar = (message: string, tone?: Status, action?: SnackbarAction) => void;

interface Snack {
  id: number;
  message: string;
  status: Status;
  action?: SnackbarAction;
  /** Leaves any later snackbar alone. */
  close: () => void;
}

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const WithdrawActionContext = createContext<(() => void) | null>(null);
const AddButtonContext = createContext<((isInView: boolean) => void) | null>(null);

/** Goes around the OverlayHost, so that a sheet can show a snackbar and does not cover it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [snack, setSnack] = useState<Snack | null>(null);
  const [hasAddButton, setHasAddButton] = useState(false);
  const lastId = useRef(0);

  const show = useCallback<ShowSnackbar>((message, status = 'success', action) => {
    const id = ++lastId.current;
    const close = (): void => setSnack((shown) => (shown?.id === id ? null : shown));
    setSnack({ id, message, status, action, close });
    AccessibilityInfo.announceForAccessibility(action ? `${message}. ${action.label}` : message);
    void action?.endsWith.then(close);
  }, []);

  const withdrawAction = useCallback(() => setSnack((shown) => (shown?.action ? null : shown)), []);

  return (
    <SnackbarContext value={show}>
      <WithdrawActionContext value={withdrawAction}>
        <AddButtonContext value={setHasAddButton}>{children}</AddButtonContext>
      </WithdrawActionContext>
      {snack && <Snackbar key={snack.id} {...snack} hasAddButton={hasAddButton} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const show = use(SnackbarContext);
  if (!show) throw new Error('useSnackbar needs a SnackbarProvider above it');
  return show;
}

/** For a dialog or sheet as it opens. A snackbar's action would lie over its buttons. */
export function useWithdrawSnackbarAction(): void {
  const withdraw = use(WithdrawActionContext);
  useEffect(() => withdraw?.(), [withdraw]);
}

/** For the screen that has the add button, which a snackbar must not cover. */
export function useSnackbarAboveAddButton(isInView: boolean): void {
  const setHasAddButton = use(AddButtonContext);
  useEffect(() => {
    setHasAddButton?.(isInView);
    return () => setHasAddButton?.(false);
  }, [isInView, setHasAddButton]);
}

function Snackbar({
  message,
  status,
  action,
  close,
  hasAddButton,
}: Snack & { hasAddButton: boolean }): ReactNode {
  const { inverse, space } = useTheme();
  const styles = useStyles();
  // An action outlasts its screen, and must not move under the finger when the list comes back.
  const bottom = useTabBarClearance() + (action || hasAddButton ? ADD_BUTTON_SIZE + space.sm : 0);
  const { icon, tone } = STATUSES[status];
  const words = useRef<NativeText>(null);
  const guard = useTapGuard({ startsUp: !!action });
  const [isBusy, setBusy] = useState(false);

  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(close, action ? WITH_ACTION_MILLISECONDS : VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [action, close, isBusy]);

  // By now the screen has stopped changing. From the words, the action is one swipe away.
  useEffect(() => {
    if (action && !guard.isUp && words.current)
      AccessibilityInfo.sendAccessibilityEvent(words.current, 'focus');
  }, [action, guard.isUp]);

  function act(): void {
    setBusy(true);
    void action?.onPress().then(close);
  }

  return (
    <KeyboardStickyView style={[styles.dock, action && styles.takesTouches, { bottom }]}>
      <FadeIn role="status" style={styles.bar}>
        {/* With an action the bar takes touches, so a tap clears it from whatever it covers. */}
        <Pressable
          accessible={false}
          focusable={false}
          onPress={guard.isUp ? undefined : close}
          style={styles.words}
        >
          <Icon icon={icon} color={inverse[tone]} />
          <Text ref={words} style={{ color: inverse.text }}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Touchable
            aria-label={action.label}
            aria-busy={isBusy}
            disabled={guard.isUp || isBusy}
            onPress={act}
            style={styles.action}
          >
            {isBusy && <ActivityIndicator aria-hidden color={inverse.accent} />}
            <Text variant="subtitle" style={{ color: inverse.accent }}>
              {action.label}
            </Text>
          </Touchable>
        )}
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
  takesTouches: { pointerEvents: 'box-none' },
  // At large text sizes the action drops below the words.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    paddingHorizontal: space.sm,
    borderRadius: radius.snackbar,
    backgroundColor: inverse.quiet,
    boxShadow: shadows.raised,
  },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexBasis: '55%',
    minHeight: 56,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
}));
