import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH } from '../../constants/layout';
import { makeStyles } from '../../contexts/ThemeContext';
import { Mark } from '../brand/Mark';
import { Column } from '../ui/layout/Column';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';
import { Text } from '../ui/text/Text';

const CIRCLE_SIZE = 320;

export function UnlockPage({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Page>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, styles.blue]} />
        <View style={[styles.circle, styles.green]} />
      </View>
      <PageBody>
        <Column gap="lg" justify="center" style={styles.form}>
          <Column gap="lg" align="center" style={styles.brand}>
            <Mark size={88} round />
            <Column gap="xs">
              <Text variant="overline" tone="muted" align="center">
                {t('app.name')}
              </Text>
              <Text variant="title" align="center">
                {t('unlock.title')}
              </Text>
            </Column>
          </Column>
          {children}
        </Column>
      </PageBody>
    </Page>
  );
}

const useStyles = makeStyles(({ hues, space }) => ({
  backdrop: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    opacity: 0.09,
  },
  blue: { top: -CIRCLE_SIZE / 2.5, end: -CIRCLE_SIZE / 3, backgroundColor: hues.blue },
  green: { bottom: -CIRCLE_SIZE / 2, start: -CIRCLE_SIZE / 2.5, backgroundColor: hues.green },
  form: { flexGrow: 1, width: '100%', maxWidth: MAX_WIDTH.tabletDialog, alignSelf: 'center' },
  brand: { paddingBottom: space.lg },
}));
