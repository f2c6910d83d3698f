import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PROBLEM_LOOKS } from './problemLooks';
import { useTheme } from '../../contexts/ThemeContext';
import { countByWorstProblem, PROBLEMS, type Analysis } from '../../passwords/analysis';
import { Badge } from '../ui/feedback/Badge';
import type { MeterSegment } from '../ui/feedback/Meter';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { SummaryCard } from '../ui/layout/SummaryCard';
import { Text } from '../ui/text/Text';

export const Totals = memo(function Totals({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const counts = countByWorstProblem(analysis);
  const segments: MeterSegment[] = [
    { fraction: counts.none / analysis.checked, tone: 'success' },
    ...PROBLEMS.map((problem) => ({
      fraction: counts[problem] / analysis.checked,
      tone: PROBLEM_LOOKS[problem].tone,
    })),
  ];

  return (
    <SummaryCard
      icon={ShieldCheck}
      label={t('analysis.sound')}
      figure={t('list.used', { used: counts.none, limit: analysis.checked })}
      segments={segments}
    >
      <Row wrap gap="sm" style={{ paddingTop: space.sm }}>
        {PROBLEMS.map((problem) => (
          <Column
            key={problem}
            accessible
            aria-label={`${t(`analysis.problems.${problem}`)}: ${analysis[problem].length}`}
            gap="xs"
            align="center"
            style={{ flexGrow: 1 }}
          >
            <Text variant="heading" role={undefined}>
              {analysis[problem].length}
            </Text>
            <Badge {...PROBLEM_LOOKS[problem]} label={t(`analysis.problems.${problem}`)} />
          </Column>
        ))}
      </Row>
    </SummaryCard>
  );
});
