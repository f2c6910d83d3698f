import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewItem } from './previewRows';
import type { Ticks } from './useTicks';
import { makeStyles } from '../../contexts/ThemeContext';
import type { Category } from '../../vault/model/entry';
import { summaryOf } from '../../vault/summary';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { Checkbox } from '../ui/inputs/Checkbox';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Section } from '../ui/layout/Section';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

export function PreviewRow({ item, ticks }: { item: PreviewItem; ticks: Ticks }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  switch (item.type) {
    case 'category':
      return <CategoryHeading category={item.category} ids={item.ids} ticks={ticks} />;
    case 'entry':
      return (
        <Column style={styles.entry}>
          <Checkbox
            label={item.entry.title}
            description={summaryOf(item.entry) ?? undefined}
            checked={ticks.ticked.has(item.entry.id)}
            onChange={(isTicked) => ticks.tick([item.entry.id], isTicked)}
          />
        </Column>
      );
    case 'heading':
      return (
        <Column style={styles.skipped}>
          <Section title={t(`importFromApp.${item.group}`)} />
        </Column>
      );
    case 'skipped':
      return (
        <Column accessible style={styles.skipped}>
          <Text>{item.skipped.title}</Text>
          <Text variant="caption" tone="muted">
            {t(`skipReasons.${item.skipped.reason}`)}
          </Text>
        </Column>
      );
  }
}

interface CategoryHeadingProps {
  category: Category;
  ids: string[];
  ticks: Ticks;
}

function CategoryHeading({ category, ids, ticks }: CategoryHeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ticked = ids.filter((id) => ticks.ticked.has(id)).length;

  return (
    <Row gap="md" style={styles.category}>
      <Column grow>
        <Checkbox
          label={t(`categories.${category}`)}
          description={t('importFromApp.ticked', { ticked, total: ids.length })}
          checked={ticked > 0}
          onChange={(isTicked) => ticks.tick(ids, isTicked)}
        />
      </Column>
      <IconTile {...TEMPLATE_LOOKS[category]} size={36} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  category: {
    marginTop: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  entry: { paddingStart: space.xxl },
  skipped: { paddingTop: space.md },
}));
