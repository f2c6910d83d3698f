import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../contexts/ThemeContext';
import { BrandRow } from '../brand/BrandRow';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { BackButton } from '../ui/inputs/BackButton';
import { Column } from '../ui/layout/Column';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface StepScreenProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  title: string;
  message?: string;
  onBack?: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export type StepPlace = Pick<StepScreenProps, 'step' | 'steps' | 'onBack'>;

/** One step of a guided task: setting up, linking a device or importing. */
export function StepScreen({
  step,
  steps,
  title,
  message,
  onBack,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);

  // The key starts each step scrolled to the top, and fades it in.
  return (
    <Page>
      <PageBody key={step} footer={footer}>
        <Row gap="xs" style={onBack && styles.withBack}>
          {onBack && <BackButton onPress={onBack} />}
          <Column grow>
            <BrandRow />
          </Column>
        </Row>
        <Column gap="sm" style={styles.progress}>
          <Row gap="xs">
            {Array.from({ length: steps }, (_, index) => (
              <View key={index} style={[styles.segment, index < step && styles.reached]} />
            ))}
          </Row>
          <Text variant="mono" tone="muted">
            {t('common.step', { step, steps })}
          </Text>
        </Column>
        <Column gap="sm">
          <Text variant="display">{title}</Text>
          {!!message && <Text tone="secondary">{message}</Text>}
        </Column>
        {children}
      </PageBody>
    </Page>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  // Puts the chevron itself on the gutter.
  withBack: { marginStart: -space.md },
  progress: { paddingTop: space.xs },
  segment: { flex: 1, height: 3, borderRadius: radius.round, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
}));
