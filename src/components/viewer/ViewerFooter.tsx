import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_SIZE, MAX_WIDTH } from '../../constants/layout';
import { BAR_GROWTH_LIMIT } from '../../constants/typography';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { IconButton } from '../ui/inputs/IconButton';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Icon, type IconComponent } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

interface ViewerFooterProps {
  index: number;
  count: number;
  canSend: boolean;
  onStep: (by: -1 | 1) => void;
  onSend: () => void;
  onHandOver: () => void;
}

export function ViewerFooter({
  index,
  count,
  canSend,
  onStep,
  onSend,
  onHandOver,
}: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row style={styles.footer}>
      {count > 1 && (
        <IconButton
          icon={ChevronLeft}
          label={t('viewer.previous')}
          tone="default"
          mirrored
          disabled={index === 0}
          onPress={() => onStep(-1)}
        />
      )}
      <Row grow align="stretch">
        <Tool
          icon={Lock}
          label={t('handOver.title')}
          hint={t('handOver.description')}
          onPress={onHandOver}
        />
        <Tool icon={Share} label={t('send.title')} disabled={!canSend} onPress={onSend} />
      </Row>
      {count > 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('viewer.next')}
          tone="default"
          mirrored
          disabled={index === count - 1}
          onPress={() => onStep(1)}
        />
      )}
    </Row>
  );
}

export function HandedOverFooter(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(t('viewer.locksOnClose'));

  return (
    <Row gap="sm" justify="center" style={[styles.footer, styles.note]}>
      <Icon icon={Lock} color={colors.accent} />
      <Text variant="label" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {t('viewer.locksOnClose')}
      </Text>
    </Row>
  );
}

interface ToolProps {
  icon: IconComponent;
  label: string;
  hint?: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, hint, disabled, onPress }: ToolProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.tool}
    >
      <Icon icon={icon} size={ICON_SIZE.large} color={colors.text} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  footer: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.sheet, padding: space.sm },
  note: { padding: space.lg },
  tool: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.xs },
}));
