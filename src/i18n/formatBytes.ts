import type { i18n as I18n } from 'i18next';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Such as "412 kB" or "1.5 MB". It counts by 1,024, so that the limits come out round. */
export function formatBytes(bytes: number, { language, t }: I18n): string {
  const number = (value: number): string =>
    new Intl.NumberFormat(language, { maximumFractionDigits: 1 }).format(value);
  return bytes < 1000 * KIBIBYTE
    ? t('sizes.kilobytes', { number: number(Math.ceil(bytes / KIBIBYTE)) })
    : t('sizes.megabytes', { number: number(bytes / MEBIBYTE) });
}
