import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';

import type { Action } from './ActionSheet';
import type { Field } from '../../vault/model/entry';

/** A value that is masked here starts out masked there. */
export function largeTypeAction(
  t: TFunction,
  entryId: string,
  field: Field,
  isShown: boolean,
): Action {
  const params = { entryId, fieldId: field.id, start: isShown ? 'shown' : 'masked' };
  return {
    icon: ALargeSmall,
    label: t('largeType.open'),
    onPress: () => router.navigate({ pathname: '/large-type', params }),
  };
}
