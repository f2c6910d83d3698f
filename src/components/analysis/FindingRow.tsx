import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { badgeFor } from './findingWords';
import type { Finding } from '../../analysis/findings';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { looksOf } from '../entry/templateLooks';
import { Badge } from '../ui/feedback/Badge';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';
import { ListRow } from '../ui/layout/ListRow';
import { Row } from '../ui/layout/Row';

interface FindingRowProps {
  finding: Finding;
  onOptions: (finding: Finding) => void;
}

export function FindingRow({ finding, onOptions }: FindingRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { space } = useTheme();
  const openEntry = useOpenEntry();
  const { subject } = finding;

  // The button stands beside the row, since VoiceOver cannot reach one inside another.
  return (
    <Row gap="sm" style={{ marginEnd: -space.sm }}>
      <Column grow>
        <ListRow
          {...looksOf(subject)}
          title={subject.title}
          // The badge of an expiry already says which field it is about.
          subtitle={'date' in finding ? undefined : subject.label}
          badge={<Badge {...badgeFor(finding, t, i18n.language)} />}
          onPress={() => openEntry(subject.entryId)}
        />
      </Column>
      <IconButton
        icon={EllipsisVertical}
        label={t('analysis.options', { title: subject.title })}
        tone="muted"
        onPress={() => onOptions(finding)}
      />
    </Row>
  );
}
