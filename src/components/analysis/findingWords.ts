import type { TFunction } from 'i18next';

import type { Finding, PinFlaw, Reason } from '../../analysis/findings';
import { formatDate } from '../../i18n/formatDates';
import { expiryInWords, type ExpiryWarning } from '../../vault/rowWords';
import type { BadgeProps } from '../ui/feedback/Badge';

const ADVICE = {
  common: 'weak',
  simple: 'weak',
  reused: 'reused',
  old: 'old',
  guessable: 'pins',
  birthDate: 'pins',
  cardNumber: 'pins',
  usedElsewhere: 'cardPins',
  expired: 'expiry',
  expiresSoon: 'expiry',
  noCodes: 'codes',
  fewCodes: 'codes',
} as const satisfies Record<Reason, string>;

const TOPICS = [...new Set(Object.values(ADVICE))];

/** What to do about these findings, each thing once. */
export function adviceFor(findings: readonly Finding[], t: TFunction): string {
  const wanted = new Set(findings.map(({ reason }) => ADVICE[reason]));
  const topics = TOPICS.filter((topic) => wanted.has(topic));
  return topics.map((topic) => t(`analysis.advice.${topic}`)).join('\n');
}

export function badgeFor(finding: Finding, t: TFunction, language: string): BadgeProps {
  const expiryLabel = (status: ExpiryWarning['status'], date: string | null): string =>
    expiryInWords({ status, date, category: finding.subject.category }, t, language);

  switch (finding.reason) {
    case 'common':
    case 'simple':
      return { tone: 'danger', label: t(`analysis.${finding.reason}`) };
    case 'reused':
      return { tone: 'warning', label: t('analysis.group', { group: finding.group }) };
    case 'old': {
      const date = formatDate(finding.subject.valueChangedAt, language);
      return { tone: 'accent', label: t('entry.changed', { date }) };
    }
    // These read alike, because "a date of birth" would all but give the PIN to an onlooker.
    case 'guessable':
    case 'birthDate':
    case 'cardNumber':
      return { tone: 'danger', label: t('analysis.guessable') };
    case 'usedElsewhere':
      return { tone: 'warning', label: t('analysis.usedElsewhere') };
    case 'expired':
      return { tone: 'danger', label: expiryLabel('expired', finding.date) };
    case 'expiresSoon':
      return { tone: 'warning', label: expiryLabel('soon', finding.date) };
    case 'noCodes':
      return { tone: 'danger', label: t('analysis.allUsed') };
    case 'fewCodes': {
      const { remaining, total } = finding;
      return { tone: 'warning', label: t('codes.left', { remaining, total }) };
    }
  }
}

export function exactReasonFor(flaw: PinFlaw, t: TFunction): string {
  return flaw.reason === 'usedElsewhere'
    ? t('analysis.why.usedElsewhere', { title: flaw.otherTitle })
    : t(`analysis.why.${flaw.reason}`);
}
