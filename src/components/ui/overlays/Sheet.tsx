import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { OverlayScroll } from './OverlayScroll';
import { OverlayTitle } from './OverlayTitle';
import { useSheetMotion } from './useSheetMotion';
import { MAX_WIDTH } from '../../../constants/layout';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { makeStyles } from '../../../contexts/ThemeContext';
import { IconButton } from '../inputs/IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** While its work runs, the sheet can't be closed. */
  busy?: boolean;
  children: ReactNode;
}

/** Shows for as long as it is mounted, so it goes with its screen when the vault locks. */
export function Sheet(props: SheetProps): ReactNode {
  function close(): void {
    if (!props.busy) props.onClose();
  }

  return (
    <Overlay onDismiss={close}>
      <Panel {...props} onClose={close} />
    </Overlay>
  );
}

function Panel({ title, onClose, busy, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { drag, slide } = useSheetMotion(onClose);

  return (
    <View style={styles.frame}>
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.sheet, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row gap="md">
              <Column grow>
                <OverlayTitle numberOfLines={3} maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
                  {title}
                </OverlayTitle>
              </Column>
              <IconButton
                icon={X}
                label={t('common.close')}
                tone="muted"
                washed
                round
                disabled={busy}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <OverlayScroll style={[styles.content, { marginBottom: insets.bottom }]}>
          {children}
        </OverlayScroll>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    maxHeight: '85%',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.divider}, ${shadows.raised}`,
  },
  header: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
}));
