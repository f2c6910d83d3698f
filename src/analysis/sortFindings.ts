import type { Finding, Reason } from './findings';
import { titleCollator } from '../vault/list/titleOrder';

export const FINDING_ORDERS = ['title', 'weakest', 'oldest'] as const;
export type FindingOrder = (typeof FINDING_ORDERS)[number];

/** The most pressing comes first. */
const SHORTAGES: Reason[] = ['expired', 'noCodes', 'expiresSoon', 'fewCodes'];

/** Sorts the findings of one problem. */
export function sortFindings(
  findings: readonly Finding[],
  order: FindingOrder,
  language: string,
): Finding[] {
  return [...findings].sort(comparisonFor(order, language));
}

function comparisonFor(order: FindingOrder, language: string): (a: Finding, b: Finding) => number {
  switch (order) {
    case 'title': {
      const collator = titleCollator(language);
      return (a, b) => collator.compare(a.subject.title, b.subject.title);
    }
    case 'weakest':
      return worstFirst;
    case 'oldest':
      return (a, b) => Date.parse(a.subject.valueChangedAt) - Date.parse(b.subject.valueChangedAt);
  }
}

/** PINs keep their order, which would otherwise tell an onlooker their reasons. */
function worstFirst(a: Finding, b: Finding): number {
  if ('strength' in a && 'strength' in b) {
    const commonFirst = Number(b.strength.isCommon) - Number(a.strength.isCommon);
    return commonFirst || a.strength.bits - b.strength.bits;
  }
  if (a.problem === 'pins') return 0;
  if (a.reason !== b.reason) return SHORTAGES.indexOf(a.reason) - SHORTAGES.indexOf(b.reason);
  return expiryTimeOf(a) - expiryTimeOf(b);
}

function expiryTimeOf(finding: Finding): number {
  return 'date' in finding && finding.date ? Date.parse(finding.date) : 0;
}
