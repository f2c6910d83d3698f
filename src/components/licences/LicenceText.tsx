import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { texts } from './texts.json';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { Text } from '../ui/text/Text';

const PARAGRAPHS: Record<string, string[]> = texts;

/** A licence is in English whatever the app's language, so it runs from left to right. */
export function LicenceText({ textIds }: { textIds: string[] }): ReactNode {
  const { isRtl } = useTheme();
  const styles = useStyles();

  return (
    <FlashList
      data={textIds.flatMap((id) => PARAGRAPHS[id] ?? [])}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Text align={isRtl ? 'end' : 'start'} style={styles.paragraph}>
          {item}
        </Text>
      )}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { padding: space.lg },
  paragraph: { paddingBottom: space.md, writingDirection: 'ltr' },
}));
