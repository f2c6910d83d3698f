import type { Entry } from './entry';

/** These names are stored, so none may be renamed. */
export const CARD_COLORS = [
  'blue',
  'teal',
  'green',
  'amber',
  'red',
  'pink',
  'violet',
  'slate',
] as const;
export type CardColor = (typeof CARD_COLORS)[number];

/** Another client may have stored anything as a colour. */
export function knownColor(stored: unknown): CardColor | undefined {
  return CARD_COLORS.find((name) => name === stored);
}

export function cardColorOf({ color }: { color?: unknown }): CardColor {
  return knownColor(color) ?? 'blue';
}

/** True when the user could see the difference. Only a card shows its colour. */
export function differInColor(a: Entry, b: Entry): boolean {
  const hasFace = a.category === 'card' || b.category === 'card';
  return hasFace && cardColorOf(a) !== cardColorOf(b);
}
