import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopy } from '../../hooks/useCopy';
import { shownFields, type Entry } from '../../vault/model/entry';
import { textToCopy } from '../../vault/values/fieldText';
import { SheetOption } from '../ui/overlays/SheetOption';

const MAX_OPTIONS = 3;

/** Options of a sheet that copy an entry's first secrets. */
export function CopyOptions({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const secrets = shownFields(entry).filter(({ hidden }) => hidden);

  return secrets.slice(0, MAX_OPTIONS).map((field) => (
    <SheetOption
      key={field.id}
      icon={Copy}
      label={t('common.copy', { label: field.label })}
      onPress={() => {
        onClose();
        copy(textToCopy(field));
      }}
    />
  ));
}
