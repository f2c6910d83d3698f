import { useTranslation } from 'react-i18next';

import { useTheme } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import type { Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { rowDetailOf } from '../../vault/rowWords';

const LETTER = /\p{L}/u;

export function useRowSubtitle(entry: Entry): string {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const showsLastFour = useSetting('showsLastFour');
  const kind = templateLabel(t, templateOf(entry));
  const detail = rowDetailOf(entry, { t, showsLastFour });

  // A suggested title, such as "Passport, Tom Reed", already says both.
  const saysKind = entry.title.startsWith(kind) && !LETTER.test(entry.title.charAt(kind.length));
  const saysDetail = detail === '' || entry.title.endsWith(` ${detail}`);
  const parts = saysKind ? [] : [kind];
  if (!saysDetail) parts.push(isRtl ? isolated(detail) : detail);
  return parts.join(' · ');
}

/** Keeps a text in its own order, and apart from Latin words in the line around it. */
function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}
