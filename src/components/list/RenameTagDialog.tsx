import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shortTag } from './shortTag';
import { useRetagging } from './useRetagging';
import { useTagUses } from './useTagUses';
import { renameTag } from '../../actions/organise';
import { useApp } from '../../contexts/AppContext';
import { planRenaming } from '../../vault/list/retag';
import { Notice } from '../ui/feedback/Notice';
import { TextField } from '../ui/inputs/TextField';
import { Dialog } from '../ui/overlays/Dialog';

export function RenameTagDialog({ tag, onClose }: { tag: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [typed, setTyped] = useState(tag);
  const [hasTried, setTried] = useState(false);
  const renaming = planRenaming(tag, typed, useTagUses());
  const saving = useRetagging(onClose);

  function confirm(): void {
    setTried(true);
    if (renaming) void saving.run((onProgress) => renameTag(app, renaming, onProgress));
  }

  return (
    <Dialog
      icon={Tag}
      title={t('tags.renameTitle', { tag: shortTag(tag) })}
      confirmLabel={t(renaming?.merges ? 'tags.merge' : 'tags.rename')}
      busy={saving.busy}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <TextField
        label={t('tags.name')}
        value={typed}
        onChangeText={setTyped}
        error={hasTried && !renaming ? t('tags.nameMissing') : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={confirm}
      />
      {renaming?.merges && (
        <Notice announced message={t('tags.merges', { tag: shortTag(renaming.to) })} />
      )}
      {saving.status}
    </Dialog>
  );
}
