import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../contexts/ThemeContext';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';
import { useHasLargeText } from '../ui/text/useHasLargeText';

/** Numbered words. Like any secret, they run left to right. */
export function SeedWords({ words }: { words: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useHasLargeText() ? '100%' : '50%';

  return (
    <View style={styles.grid}>
      {words.map((word, index) => (
        <View key={index} style={[styles.place, { width }]}>
          <View
            accessible
            aria-label={t('seed.shownWord', { position: index + 1, word })}
            style={styles.cell}
          >
            <Text variant="label" tone="secondary" align="center" style={styles.number}>
              {index + 1}
            </Text>
            <SecretText>{word}</SecretText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ isRtl, radius, space, washes }) => ({
  grid: { flexDirection: isRtl ? 'row-reverse' : 'row', flexWrap: 'wrap', margin: -space.xxs },
  place: { padding: space.xxs },
  cell: {
    flexGrow: 1,
    flexDirection: isRtl ? 'row-reverse' : 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.chip,
    backgroundColor: washes.accent,
  },
  number: { minWidth: 20, flexShrink: 0 },
}));
