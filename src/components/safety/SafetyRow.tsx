import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { STATUSES, type Status } from '../ui/feedback/statuses';
import { Touchable } from '../ui/inputs/Touchable';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** One of the things that keep a vault from being lost, and how it stands. */
export interface Safeguard {
  title: string;
  status: Status;
  facts: string[];
  /** It is shown only with a warning. */
  nextStep: string;
  onPress: () => void;
}

export function SafetyRow({ title, status, facts, nextStep, onPress }: Safeguard): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, tone } = STATUSES[status];
  const standing = facts.join('\n');
  const step = status === 'warning' ? nextStep : undefined;

  return (
    <Touchable
      aria-label={title}
      aria-valuetext={standing}
      accessibilityHint={step}
      style={styles.row}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={status === 'info' ? colors.muted : colors[tone]} />
      <Row grow wrap gap="xxs">
        <Column style={styles.words}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" tone="muted">
            {standing}
          </Text>
        </Column>
        {!!step && (
          <Text variant="label" tone="accent">
            {step}
          </Text>
        )}
      </Row>
      <Icon icon={ChevronRight} color={colors.muted} mirrored />
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xxs },
  // A step too long for the rest of the line drops below the words.
  words: { flexGrow: 1, flexShrink: 1, paddingEnd: space.sm },
}));
