import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MAX_WIDTH } from '../../constants/layout';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { CATEGORIES } from '../../vault/model/entry';
import { READY_MADE, type TemplateName } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { Section } from '../ui/layout/Section';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

/** The width of an average letter, as a share of the font's size. */
const LETTER_WIDTH = 0.62;

interface TemplateTilesProps {
  chosen?: TemplateName;
  onChoose: (name: TemplateName) => void;
}

export function TemplateTiles(props: TemplateTilesProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('editor.category')}>
        <Grid names={CATEGORIES} maxColumns={4} {...props} />
      </Section>
      <Section title={t('editor.readyMade')}>
        <Grid names={READY_MADE} maxColumns={3} {...props} />
      </Section>
    </>
  );
}

interface GridProps extends TemplateTilesProps {
  names: readonly TemplateName[];
  maxColumns: number;
}

function Grid({ names, maxColumns, chosen, onChoose }: GridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = Math.min(maxColumns, useColumnsFor(names.map((name) => templateLabel(t, name))));

  return (
    <Row wrap align="stretch" style={styles.grid}>
      {names.map((name) => (
        <Touchable
          key={name}
          aria-label={templateLabel(t, name)}
          aria-selected={chosen && name === chosen}
          onPress={() => onChoose(name)}
          style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        >
          <Card align="center" gap="sm" style={[styles.tile, name === chosen && styles.chosen]}>
            <IconTile {...TEMPLATE_LOOKS[name]} size={40} />
            <Text variant="label" align="center">
              {templateLabel(t, name)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

/** As many as leave room for the longest word, in this language and at this text size. */
function useColumnsFor(labels: string[]): number {
  const { space, type } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(
    ...labels.flatMap((label) => label.split(/[\s-]/)).map((word) => word.length),
  );
  const tileWidth = letters * LETTER_WIDTH * Number(type.label.fontSize) * fontScale + 4 * space.xs;
  const room = Math.min(width, MAX_WIDTH.sheet) - 2 * (space.lg - space.xs);
  return Math.max(1, Math.floor(room / tileWidth));
}

const useStyles = makeStyles(({ colors, space, washes }) => ({
  grid: { margin: -space.xs },
  cell: { padding: space.xs },
  tile: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.md },
  chosen: {
    borderColor: colors.accent,
    backgroundColor: washes.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
