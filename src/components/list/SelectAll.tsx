import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BAR_GROWTH_LIMIT } from '../../constants/typography';
import { makeStyles } from '../../contexts/ThemeContext';
import { TickBox } from '../ui/inputs/TickBox';
import { Touchable } from '../ui/inputs/Touchable';
import { Text } from '../ui/text/Text';

interface SelectAllProps {
  isTicked: boolean;
  onToggle: () => void;
}

export function SelectAll({ isTicked, onToggle }: SelectAllProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={t('selection.all')}
      aria-checked={isTicked}
      onPress={onToggle}
      style={styles.target}
    >
      <TickBox checked={isTicked} />
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {t('list.all')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  target: { alignItems: 'center', justifyContent: 'center', gap: space.xxs },
}));
