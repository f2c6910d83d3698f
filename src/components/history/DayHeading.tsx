import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { formatDate } from '../../i18n/formatDates';
import { Section } from '../ui/layout/Section';

export function DayHeading({ day }: { day: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = dayjs(useServices().clock.now());
  const yesterday = today.subtract(1, 'day');

  if (today.isSame(day, 'day')) return <Section title={t('recentlyDeleted.today')} />;
  if (yesterday.isSame(day, 'day')) return <Section title={t('recentlyDeleted.yesterday')} />;
  return <Section title={formatDate(day, i18n.language)} />;
}
