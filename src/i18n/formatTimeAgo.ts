import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

// Hermes has no Intl.RelativeTimeFormat.
dayjs.extend(relativeTime);

/** Such as "5 minutes ago", in dayjs's locale. A clock that was set back gives no future time. */
export function formatTimeAgo(time: string, now: Date): string {
  return dayjs(Math.min(dayjs(time).valueOf(), now.getTime())).from(now);
}
