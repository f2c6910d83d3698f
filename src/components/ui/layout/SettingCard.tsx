import type { ReactNode } from 'react';

import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import type { Hue } from '../../../constants/colors';
import { makeStyles } from '../../../contexts/ThemeContext';
import type { IconComponent } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { useHasLargeText } from '../text/useHasLargeText';

export interface Setting {
  icon?: IconComponent;
  hue?: Hue;
  title: string;
  description?: string;
}

interface SettingCardProps extends Setting {
  value?: string;
  danger?: boolean;
  control: ReactNode;
}

/** The look that SettingRow and SettingSwitch share. */
export function SettingCard({
  icon,
  hue,
  title,
  description,
  value,
  danger,
  control,
}: SettingCardProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      {icon && !hasLargeText && <IconTile icon={icon} hue={danger ? 'red' : hue} size={40} />}
      <Row grow wrap gap="xs">
        <Column gap="xxs" style={[styles.words, hasLargeText && styles.wholeLine]}>
          <Text variant="subtitle" tone={danger ? 'danger' : 'default'}>
            {title}
          </Text>
          {!!description && (
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          )}
        </Column>
        {!!value && (
          <Text variant="label" tone="accent">
            {value}
          </Text>
        )}
      </Row>
      {control}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.md },
  // A value too long for the rest of the line drops below the words.
  words: { flexGrow: 1, flexBasis: '62%' },
  wholeLine: { flexBasis: '100%' },
}));
