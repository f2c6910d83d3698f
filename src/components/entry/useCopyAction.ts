import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './ActionSheet';
import { useCopy } from '../../hooks/useCopy';
import type { Field } from '../../vault/model/entry';
import { textToCopy } from '../../vault/values/fieldText';

/** Shows a tick once the field's present value was copied, to keep one's place in a long form. */
export function useCopyAction(field: Field): Action {
  const { t } = useTranslation();
  const copy = useCopy();
  const [copiedValue, setCopiedValue] = useState<string>();
  const isCopied = copiedValue === field.value;

  return {
    icon: isCopied ? Check : Copy,
    label: t(isCopied ? 'entry.copyAgain' : 'common.copy', { label: field.label }),
    shortLabel: t('entry.copy'),
    async onPress() {
      if (await copy(textToCopy(field))) setCopiedValue(field.value);
    },
  };
}
