import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../contexts/ThemeContext';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** A segment for each step, and "Step 2 of 4" under them. */
export function StepProgress({ step, steps }: { step: number; steps: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="sm" style={styles.frame}>
      <Row gap="xs">
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </Row>
      <Text variant="mono" tone="muted">
        {t('common.step', { step, steps })}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: { paddingTop: space.xs },
  segment: { flex: 1, height: 3, borderRadius: radius.round, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
}));
