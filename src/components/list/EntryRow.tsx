import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { type Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { summaryOf } from '../../vault/summary';
import { ExpiryBadge } from '../entry/ExpiryBadge';
import { FilledStar } from '../entry/FilledStar';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { ListRow } from '../ui/layout/ListRow';
import { Icon } from '../ui/text/Icon';

interface EntryRowProps {
  entry: Entry;
  isSelected: boolean;
  onHold: (id: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isSelected,
  onHold,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const openEntry = useOpenEntry();
  const words = summaryOf(entry) ?? '';
  const summary = entry.title.endsWith(` ${words}`) ? '' : words;
  const subtitle = [
    templateLabel(t, templateOf(entry)),
    summary && isRtl ? isolated(summary) : summary,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      {...TEMPLATE_LOOKS[templateOf(entry)]}
      title={entry.title}
      subtitle={subtitle}
      badge={<ExpiryBadge entry={entry} />}
      trailing={
        entry.favorite && (
          // A view that only has a label would be flattened away, and the row's name lose it.
          <View collapsable={false} role="img" aria-label={t('entry.favorite')}>
            <Icon icon={FilledStar} size={ICON_SIZE.small} color={colors.warning} />
          </View>
        )
      }
      selected={isSelected}
      onPress={() => openEntry(entry.id)}
      onLongPress={() => onHold(entry.id)}
      longPressLabel={t('list.actions')}
    />
  );
});

/** Keeps a text in its own order, and apart from Latin words in the line around it. */
function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}
