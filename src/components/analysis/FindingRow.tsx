import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PROBLEM_LOOKS } from './problemLooks';
import { formatDate } from '../../i18n/formatDates';
import type { Finding, Problem, ReusedFinding } from '../../passwords/analysis';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { Badge } from '../ui/feedback/Badge';
import { ListRow } from '../ui/layout/ListRow';

interface FindingRowProps {
  problem: Problem;
  finding: Finding | ReusedFinding;
}

export function FindingRow({ problem, finding }: FindingRowProps): ReactNode {
  const { t, i18n } = useTranslation();

  function reason(): string {
    if ('group' in finding) return t('analysis.group', { group: finding.group });
    if (problem === 'weak') return t(finding.isCommon ? 'analysis.common' : 'analysis.simple');
    return t('entry.changed', { date: formatDate(finding.valueChangedAt, i18n.language) });
  }

  return (
    <ListRow
      {...TEMPLATE_LOOKS[finding.category]}
      title={finding.title}
      subtitle={finding.label}
      badge={<Badge label={reason()} tone={PROBLEM_LOOKS[problem].tone} />}
      onPress={() => router.navigate(`/entry/${finding.entryId}`)}
    />
  );
}
