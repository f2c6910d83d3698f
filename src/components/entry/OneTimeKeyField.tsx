import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldView } from './FieldView';
import { UnderRow } from './UnderRow';
import { useEntry } from '../../hooks/useEntry';
import type { Field } from '../../vault/model/entry';
import { keyWithSettings } from '../../vault/values/keePassKey';
import { setUpCodeOf } from '../../vault/values/oneTimeKey';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { OneTimeCode } from '../values/OneTimeCode';

/** The current code, over the key that it comes from. */
export function OneTimeKeyField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(entryId);
  const params = { entryId, fieldId: field.id };
  if (!entry) return null;

  return (
    <Column gap="sm">
      <OneTimeCode keyText={keyWithSettings(entry, field)} hidden={field.hidden} />
      <Divider />
      <FieldView entryId={entryId} field={field} />
      {setUpCodeOf(entry, field) !== null && (
        <UnderRow>
          <Button
            label={t('oneTime.setUp')}
            icon={QrCodeIcon}
            variant="secondary"
            onPress={() => router.navigate({ pathname: '/one-time-key', params })}
          />
        </UnderRow>
      )}
    </Column>
  );
}
