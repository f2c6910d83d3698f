import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { type Entry } from '../../vault/model/entry';
import { isFileField } from '../../vault/model/fileRef';
import { ExpiryBadge } from '../entry/ExpiryBadge';
import { FilledStar } from '../entry/FilledStar';
import { looksOf } from '../entry/templateLooks';
import { Paperclip } from '../files/Paperclip';
import { useRowSubtitle } from '../search/useRowSubtitle';
import { ListRow } from '../ui/layout/ListRow';
import { Icon } from '../ui/text/Icon';

interface EntryRowProps {
  entry: Entry;
  isOpen: boolean;
  /** Given while entries are being selected. */
  isTicked?: boolean;
  onToggle: (id: string) => void;
  onHold: (id: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isOpen,
  isTicked,
  onToggle,
  onHold,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openEntry = useOpenEntry();
  const subtitle = useRowSubtitle(entry);
  const isSelecting = isTicked !== undefined;

  return (
    <ListRow
      {...looksOf(entry)}
      title={entry.title}
      subtitle={subtitle}
      badge={<ExpiryBadge entry={entry} />}
      trailing={
        <>
          {entry.fields.some(isFileField) && <Paperclip />}
          {entry.favorite && (
            // A view that only has a label would be flattened away, and the row's name lose it.
            <View collapsable={false} role="img" aria-label={t('entry.favorite')}>
              <Icon icon={FilledStar} size={ICON_SIZE.small} color={colors.warning} />
            </View>
          )}
        </>
      }
      selected={isOpen && !isSelecting}
      checked={isTicked}
      onPress={() => (isSelecting ? onToggle(entry.id) : openEntry(entry.id))}
      onLongPress={isSelecting ? undefined : () => onHold(entry.id)}
      longPressLabel={t('list.actions')}
    />
  );
});
