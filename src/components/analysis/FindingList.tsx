import { FlashList } from '@shopify/flash-list';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingFilters, type Filter } from './FindingFilters';
import { FindingRow } from './FindingRow';
import { FindingSheet } from './FindingSheet';
import { adviceFor } from './findingWords';
import { Totals } from './Totals';
import type { SplitFindings } from '../../analysis/dismissals';
import { fieldKeyOf, problemsIn, type Finding, type Problem } from '../../analysis/findings';
import { sortFindings, type FindingOrder } from '../../analysis/sortFindings';
import { MAX_WIDTH } from '../../constants/layout';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Column } from '../ui/layout/Column';
import { useTabBarClearance } from '../ui/layout/useTabBarClearance';
import { Text } from '../ui/text/Text';

/** In the list, it is the heading above its findings. */
interface Section {
  problem: Problem;
  findings: Finding[];
}

type Item = Section | Finding;

interface FindingListProps extends SplitFindings {
  order: FindingOrder;
}

export function FindingList({ open, dismissed, order }: FindingListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { space } = useTheme();
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const [filter, setFilter] = useState<Filter>();
  const [inSheet, setInSheet] = useState<Finding>();

  const filters: Filter[] = problemsIn(open);
  // At the end of the row, this chip would be out of sight on a phone.
  if (dismissed.length > 0) filters.unshift('dismissed');
  // Once a filter has nothing left, the other findings come back into view.
  if (filter && !filters.includes(filter)) setFilter(undefined);

  const items = useMemo(
    () => itemsOf(findingsFor(filter, { open, dismissed }), order, language),
    [open, dismissed, filter, order, language],
  );

  return (
    <Column grow style={styles.readable}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => (isSection(item) ? 'heading' : 'finding')}
        renderItem={({ item }) =>
          isSection(item) ? (
            <Heading {...item} />
          ) : (
            <FindingRow finding={item} onOptions={setInSheet} />
          )
        }
        ListHeaderComponent={
          <Column gap="sm">
            {open.length > 0 && <Totals findings={open} />}
            <FindingFilters filters={filters} chosen={filter} onChoose={setFilter} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={BellOff}
            title={t('analysis.allDismissedTitle')}
            message={t('analysis.allDismissedMessage')}
          />
        }
        // Sorting would otherwise scroll after the row that was in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.lg, paddingBottom: clearance }}
      />
      {inSheet && (
        <FindingSheet
          finding={inSheet}
          isDismissed={filter === 'dismissed'}
          onClose={() => setInSheet(undefined)}
        />
      )}
    </Column>
  );
}

function findingsFor(filter: Filter | undefined, { open, dismissed }: SplitFindings): Finding[] {
  if (filter === 'dismissed') return dismissed;
  return filter ? open.filter(({ problem }) => problem === filter) : open;
}

function itemsOf(shown: Finding[], order: FindingOrder, language: string): Item[] {
  return problemsIn(shown).flatMap((problem) => {
    const findings = shown.filter((finding) => finding.problem === problem);
    return [{ problem, findings }, ...sortFindings(findings, order, language)];
  });
}

function isSection(item: Item): item is Section {
  return 'findings' in item;
}

function keyOf(item: Item): string {
  return isSection(item) ? item.problem : `${item.reason} ${fieldKeyOf(item.subject)}`;
}

function Heading({ problem, findings }: Section): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column style={styles.heading}>
      <Text variant="heading">
        {t(problem === 'pins' ? 'analysis.pinsHeading' : `analysis.problems.${problem}`)}
      </Text>
      <Text variant="caption" tone="muted">
        {adviceFor(findings, t)}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  readable: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.content },
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
}));
