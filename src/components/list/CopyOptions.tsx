import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { useCopy } from '../../hooks/useCopy';
import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { textToCopy } from '../../vault/values/fieldText';
import { codeAt, oneTimeKeyOf } from '../../vault/values/oneTimeKey';
import { hasCodes } from '../../vault/values/recoveryCodes';
import { useRecoveryCodes } from '../entry/useRecoveryCodes';
import { SheetOption } from '../ui/overlays/SheetOption';

const MAX_OPTIONS = 3;

interface OptionProps {
  field: Field;
  onClose: () => void;
}

/** Options of a sheet that copy an entry's first secrets. */
export function CopyOptions({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const secrets = shownFields(entry).filter(({ hidden }) => hidden);

  return secrets.slice(0, MAX_OPTIONS).map((field) => {
    if (hasCodes(field))
      return <NextCodeOption key={field.id} entryId={entry.id} field={field} onClose={onClose} />;
    return <ValueOption key={field.id} field={field} onClose={onClose} />;
  });
}

function ValueOption({ field, onClose }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const copy = useCopy();
  const key = oneTimeKeyOf(field);

  return (
    <SheetOption
      icon={Copy}
      label={key ? t('oneTime.copy') : t('common.copy', { label: field.label })}
      onPress={() => {
        onClose();
        copy(key ? codeAt(key, clock.now()).code : textToCopy(field));
      }}
    />
  );
}

function NextCodeOption({ entryId, field, onClose }: OptionProps & { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const { remaining, tally, copyNext } = useRecoveryCodes(entryId, field);

  return (
    <SheetOption
      icon={Copy}
      label={t('codes.copyNext')}
      description={tally}
      disabled={remaining.length === 0}
      onPress={() => {
        onClose();
        copyNext();
      }}
    />
  );
}
