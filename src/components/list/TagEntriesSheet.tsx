import Minus from 'lucide-react-native/icons/minus';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTagField } from './NewTagField';
import { shortTag } from './shortTag';
import { useRetagging } from './useRetagging';
import { useTagUses } from './useTagUses';
import { tagEntries } from '../../actions/organise';
import { useApp } from '../../contexts/AppContext';
import {
  countAfter,
  NO_CHANGES,
  offeredTags,
  withTagToggled,
  withTypedTags,
} from '../../vault/list/tagChoices';
import type { Entry } from '../../vault/model/entry';
import { countTagsOn, type TagCount } from '../../vault/tags';
import { Button } from '../ui/inputs/Button';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/text/Text';

interface TagEntriesSheetProps {
  entries: Entry[];
  onClose: () => void;
  onSaved: () => void;
}

/** It saves all its changes together, so that each entry gains only one earlier version. */
export function TagEntriesSheet({ entries, onClose, onSaved }: TagEntriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const uses = useTagUses();
  const tags = useMemo(() => countTagsOn(entries, uses), [entries, uses]);
  const [changes, setChanges] = useState(NO_CHANGES);
  const [typed, setTyped] = useState('');
  const saving = useRetagging(onSaved);
  const total = entries.length;
  const toSave = withTypedTags(changes, typed, tags);

  function addTyped(): void {
    setChanges(toSave);
    setTyped('');
  }

  function toggle(tag: TagCount): void {
    setChanges(withTagToggled(changes, tag, total));
    setTyped('');
  }

  function close(): void {
    if (!saving.busy) onClose();
  }

  function chipFor(tag: TagCount): ReactNode {
    const some = countAfter(changes, tag, total);
    const isOnSome = some > 0 && some < total;
    return (
      <Chip
        key={tag.name}
        icon={isOnSome ? Minus : Tag}
        label={shortTag(tag.name)}
        detail={isOnSome ? t('tags.onSome', { some, total }) : undefined}
        selected={some === total}
        onPress={() => toggle(tag)}
      />
    );
  }

  return (
    <Sheet title={t('tags.sheetTitle', { count: total })} onClose={close}>
      {tags.length > 0 && <Text tone="secondary">{t('tags.sheetHint')}</Text>}
      <ChipWrap>{offeredTags(tags, changes, typed).map(chipFor)}</ChipWrap>
      <NewTagField value={typed} onChangeText={setTyped} onAdd={addTyped} />
      {saving.status}
      <Button
        label={t('common.save')}
        disabled={toSave.added.length + toSave.removed.length === 0}
        busy={saving.busy}
        onPress={() => saving.run((onProgress) => tagEntries(app, entries, toSave, onProgress))}
      />
    </Sheet>
  );
}
