import { useTranslation } from 'react-i18next';

import { useTheme } from '../../contexts/ThemeContext';
import type { Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { summaryOf } from '../../vault/summary';

export function useRowSubtitle(entry: Entry): string {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const words = summaryOf(entry) ?? '';
  const summary = entry.title.endsWith(` ${words}`) ? '' : words;
  return [templateLabel(t, templateOf(entry)), summary && isRtl ? isolated(summary) : summary]
    .filter(Boolean)
    .join(' · ');
}

/** Keeps a text in its own order, and apart from Latin words in the line around it. */
function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}
