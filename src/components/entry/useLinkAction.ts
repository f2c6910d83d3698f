import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { Action } from './ActionSheet';
import { useServices } from '../../contexts/AppContext';
import type { Field } from '../../vault/model/entry';
import { linkOf } from '../../vault/values/links';
import { useSnackbar } from '../ui/feedback/Snackbar';

const ICONS = { phone: Phone, web: ExternalLink };

/** Calls a phone number or opens a web address. A masked value is never handed to another app. */
export function useLinkAction(field: Field, isShown: boolean): Action | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const link = isShown ? linkOf(field) : null;
  if (!link) return null;

  const { kind, url } = link;
  return {
    icon: ICONS[kind],
    label: t(`entry.links.${kind}.open`, { label: field.label }),
    shortLabel: t(`entry.links.${kind}.short`),
    onPress: () =>
      links.open(url).catch(() => showSnackbar(t(`entry.links.${kind}.failed`), 'warning')),
  };
}
