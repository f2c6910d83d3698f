import type { ReactNode } from 'react';

import { Button, type ButtonAction } from './Button';
import { Column } from './Column';
import type { IconComponent } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { makeStyles } from '../../contexts/ThemeContext';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <Column gap="lg" align="center" justify="center" style={styles.frame}>
      <IconDisc icon={icon} tone="muted" size={72} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  action: { paddingHorizontal: space.xl },
  words: { width: '100%', maxWidth: 320 },
}));
