import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeChecklist } from './CodeChecklist';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryHeading } from './EntryHeading';
import { FieldCards } from './FieldCards';
import { FieldView } from './FieldView';
import { FilledStar } from './FilledStar';
import { useEntryActions } from './useEntryActions';
import type { Entry, Field } from '../../vault/model/entry';
import { splitCodes } from '../../vault/values/recoveryCodes';
import { wifiCodeOf } from '../../vault/values/wifiCode';
import { ConflictNotice } from '../compare/ConflictNotice';
import { Button } from '../ui/inputs/Button';
import { IconButton } from '../ui/inputs/IconButton';
import { Screen } from '../ui/layout/Screen';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';

interface EntryDetailProps {
  entry: Entry;
  onBack?: () => void;
  onDeleted?: () => void;
  /** Goes at the end of the page. */
  children?: ReactNode;
}

export function EntryDetail({ entry, onBack, onDeleted, children }: EntryDetailProps): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const params = { entryId: entry.id };

  function openLargeType(field: Field, isShown: boolean): void {
    const start = isShown ? 'shown' : 'masked';
    router.navigate({ pathname: '/large-type', params: { ...params, fieldId: field.id, start } });
  }

  return (
    <Screen title={entry.title} onBack={onBack} actions={<HeaderButtons entry={entry} />}>
      <EntryHeading entry={entry} />
      <ConflictNotice entry={entry} />
      <FieldCards
        entry={entry}
        renderField={(field) =>
          field.role === 'recoveryCodes' && splitCodes(field.value).length > 0 ? (
            <CodeChecklist entryId={entry.id} field={field} onLargeType={openLargeType} />
          ) : (
            <FieldView field={field} onLargeType={openLargeType} />
          )
        }
      />
      {wifiCodeOf(entry) !== null && (
        <Button
          label={t('wifi.open')}
          icon={QrCodeIcon}
          onPress={() => router.navigate({ pathname: '/wifi-code', params })}
        />
      )}
      <Section title={t('entry.manage')}>
        <SettingRow
          icon={History}
          hue="slate"
          title={t('entry.versions')}
          onPress={() => router.navigate({ pathname: '/versions', params })}
        />
        <SettingRow
          danger
          icon={Trash2}
          title={t('entry.delete')}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {children}
      {isDeleting && (
        <DeleteEntryDialog
          entry={entry}
          onCancel={() => setDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
    </Screen>
  );
}

/** Apart from the fields, so that starting and ending a save does not draw them all again. */
function HeaderButtons({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { edit, toggleFavorite, favoriteLabel } = useEntryActions(entry);

  return (
    <>
      <IconButton
        icon={entry.favorite ? FilledStar : Star}
        tone={entry.favorite ? 'warning' : 'secondary'}
        label={favoriteLabel}
        onPress={toggleFavorite}
      />
      <IconButton icon={Pencil} label={t('entry.edit')} onPress={edit} />
    </>
  );
}
