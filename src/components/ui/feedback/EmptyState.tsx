import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { makeStyles } from '../../../contexts/ThemeContext';
import { Button, type ButtonAction } from '../inputs/Button';
import { Column } from '../layout/Column';
import type { IconComponent } from '../text/Icon';
import { IconDisc } from '../text/IconDisc';
import { Text } from '../text/Text';

/** In a shorter window the disc would push the button under the tab bar. */
const MIN_HEIGHT_FOR_DISC = 640;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: ButtonAction;
  otherAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  otherAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const hasRoom = useWindowDimensions().height >= MIN_HEIGHT_FOR_DISC;

  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.frame, hasRoom && styles.roomy]}
    >
      {hasRoom && <IconDisc icon={icon} tone="muted" size={72} />}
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
      <Column gap="xs" align="center">
        {action && <Button {...action} style={styles.action} />}
        {otherAction && <Button {...otherAction} variant="text" size="small" />}
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { flexGrow: 1, paddingVertical: space.md, paddingHorizontal: space.lg },
  roomy: { paddingVertical: space.xxl },
  action: { paddingHorizontal: space.xl },
  words: { width: '100%', maxWidth: 320 },
}));
