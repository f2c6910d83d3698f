import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnUseSheet } from './ColumnUseSheet';
import { excerpt, labelOfUse } from './columnWords';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { ColumnUse } from '../../importers/tables/columnUses';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

interface ColumnCardProps {
  name: string;
  use: ColumnUse;
  /** The column's first values. */
  cells: string[];
  isRevealed: boolean;
  onChange: (use: ColumnUse) => void;
}

export function ColumnCard({ name, use, cells, isRevealed, onChange }: ColumnCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const tone = use === 'leftOut' ? 'warning' : 'accent';

  function choose(chosen: ColumnUse): void {
    setOpen(false);
    onChange(chosen);
  }

  // The values stand outside the button, where a screen reader can reach each of them.
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        aria-valuetext={labelOfUse(t, use)}
        onPress={() => setOpen(true)}
        style={styles.choice}
      >
        <Row grow wrap gap="xs" justify="space-between">
          <Text variant="subtitle">{name}</Text>
          <Text variant="label" tone={tone}>
            {labelOfUse(t, use)}
          </Text>
        </Row>
        <Icon icon={ChevronDown} color={colors[tone]} />
      </Touchable>
      {isRevealed && (
        <Column align="flex-start" style={styles.values}>
          {cells.map((cell, index) => (
            <SecretText key={index} numberOfLines={1} tone="secondary" style={styles.value}>
              {excerpt(cell)}
            </SecretText>
          ))}
        </Column>
      )}
      {isOpen && (
        <ColumnUseSheet name={name} use={use} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  card: { gap: 0, padding: 0 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  values: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  value: { maxWidth: '100%', fontSize: type.body.fontSize },
}));
