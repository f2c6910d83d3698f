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
  entry: Entry;
  field: Field;
  onClose: () => void;
}

/** Options of a sheet that copy an entry's first secrets. */
export function CopyOptions({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const secrets = shownFields(entry).filter(({ hidden }) => hidden);

  return secrets.slice(0, MAX_OPTIONS).map((field) => {
    const Option = hasCodes(field) ? NextCodeOption : ValueOption;
    return <Option key={field.id} entry={entry} field={field} onClose={onClose} />;
  });
}

function ValueOption({ entry, field, onClose }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const copy = useCopy();
  const key = oneTimeKeyOf(entry, field);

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

function NextCodeOption({ entry, field, onClose }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { remaining, tally, copyNext } = useRecoveryCodes(entry.id, field);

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
