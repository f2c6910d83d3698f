import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { OverlayScroll } from './OverlayScroll';
import { OverlayTitle } from './OverlayTitle';
import type { Tone } from '../../../constants/colors';
import { MAX_WIDTH } from '../../../constants/layout';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Button } from '../inputs/Button';
import { useTapGuard } from '../inputs/useTapGuard';
import { Column } from '../layout/Column';
import { FadeIn } from '../layout/FadeIn';
import { Row } from '../layout/Row';
import type { IconComponent } from '../text/Icon';
import { IconDisc } from '../text/IconDisc';
import { Text } from '../text/Text';

export interface DialogProps {
  icon: IconComponent;
  /** A dialog that warns cannot be confirmed by the second half of the double tap that opened it. */
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel", unless given. */
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  confirmDisabled?: boolean;
  /** While the confirmed work runs, the dialog can't be cancelled. */
  busy?: boolean;
  children?: ReactNode;
}

/** Shows for as long as it is mounted, so it goes with its screen when the vault locks. */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  confirmDisabled,
  busy,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guard = useTapGuard({ startsUp: tone === 'danger' || tone === 'warning' });

  function dismiss(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay onDismiss={dismiss}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <FadeIn
          motion="grow"
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={styles.dialog}
        >
          <OverlayScroll style={styles.content}>
            <Column align="center">
              <IconDisc icon={icon} tone={tone} size={56} />
            </Column>
            <Column gap="sm">
              <OverlayTitle align="center">{title}</OverlayTitle>
              {!!message && (
                <Text tone="secondary" align="center">
                  {message}
                </Text>
              )}
            </Column>
            {children}
            <Row wrap align="stretch" style={styles.buttons}>
              <View style={styles.half}>
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  disabled={busy}
                  onPress={onCancel}
                />
              </View>
              <View style={styles.half}>
                <Button
                  label={confirmLabel}
                  variant={tone === 'danger' ? 'danger' : 'primary'}
                  disabled={confirmDisabled || guard.isUp}
                  busy={busy}
                  onPress={onConfirm}
                />
              </View>
            </Row>
          </OverlayScroll>
        </FadeIn>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows, isTablet }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: isTablet ? MAX_WIDTH.tabletDialog : MAX_WIDTH.dialog,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: space.lg, padding: space.lg + space.xs, paddingTop: space.xl },
  buttons: { margin: -space.xs },
  // Equal halves, which stack when either label needs more. The 0.1% absorbs rounding.
  half: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: space.xs },
}));
