import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingRow } from './FindingRow';
import { Totals } from './Totals';
import { MAX_WIDTH } from '../../constants/layout';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import {
  keyOf,
  problemsIn,
  sortFindings,
  type Analysis,
  type Finding,
  type FindingOrder,
  type Problem,
} from '../../passwords/analysis';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import { Column } from '../ui/layout/Column';
import { useTabBarClearance } from '../ui/layout/useTabBarClearance';
import { Text } from '../ui/text/Text';

/** Without a finding, it is the heading above those of its problem. */
interface Item {
  problem: Problem;
  finding?: Finding;
}

interface FindingListProps {
  analysis: Analysis;
  order: FindingOrder;
}

export function FindingList({ analysis, order }: FindingListProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const [chosen, setChosen] = useState<Problem>();
  const problems = problemsIn(analysis);
  // Once the chosen problem is fixed everywhere, the others come back into view.
  const filter = chosen && analysis[chosen].length > 0 ? chosen : undefined;
  const items = useMemo(() => itemsOf(analysis, order, filter), [analysis, order, filter]);

  const header = (
    <Column gap="sm">
      <Totals analysis={analysis} />
      {problems.length > 1 && (
        <ChipRow>
          <Chip label={t('list.all')} selected={!filter} onPress={() => setChosen(undefined)} />
          {problems.map((problem) => (
            <Chip
              key={problem}
              label={t(`analysis.problems.${problem}`)}
              selected={problem === filter}
              onPress={() => setChosen(problem)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );

  return (
    <Column grow style={styles.readable}>
      <FlashList
        data={items}
        keyExtractor={({ problem, finding }) =>
          finding ? `${problem} ${keyOf(finding)}` : problem
        }
        getItemType={typeOf}
        renderItem={({ item: { problem, finding } }) =>
          finding ? (
            <FindingRow problem={problem} finding={finding} />
          ) : (
            <Heading problem={problem} />
          )
        }
        ListHeaderComponent={header}
        // Sorting would otherwise scroll after the row that was in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.lg, paddingBottom: clearance }}
      />
    </Column>
  );
}

function itemsOf(analysis: Analysis, order: FindingOrder, filter?: Problem): Item[] {
  return (filter ? [filter] : problemsIn(analysis)).flatMap((problem) => [
    { problem },
    ...sortFindings(analysis[problem], order).map((finding) => ({ problem, finding })),
  ]);
}

function typeOf({ finding }: Item): string {
  return finding ? 'finding' : 'heading';
}

function Heading({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column style={styles.heading}>
      <Text variant="heading">{t(`analysis.problems.${problem}`)}</Text>
      <Text variant="caption" tone="muted">
        {t(`analysis.advice.${problem}`)}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  readable: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.content },
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
}));
