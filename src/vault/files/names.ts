import type { TFunction } from 'i18next';

import type { Frame } from './redrawings';
import type { Redrawing } from '../../services/pictures';

/** What a photo shows, which gives it its label. */
export type Subject = 'front' | 'back' | 'page' | 'photo';

/** A card's front comes first and then its back, going by the labels that the entry's files have. */
export function nextSubject(t: TFunction, frame: Frame, taken: string[]): Subject {
  if (frame === 'page') return 'page';
  const sides = ['front', 'back'] as const;
  return sides.find((side) => !taken.includes(labelFor(t, side, taken))) ?? 'photo';
}

/** Pages and other photos get the lowest number that is free. */
export function labelFor(t: TFunction, subject: Subject, taken: string[]): string {
  if (subject === 'front' || subject === 'back') return t(`fileLabels.${subject}`);
  let number = 1;
  while (taken.includes(t(`fileLabels.${subject}`, { number }))) number += 1;
  return t(`fileLabels.${subject}`, { number });
}

/** The name, with the ending that goes with the type in place of any that it had. */
export function pictureName(name: string, type: Redrawing['type']): string {
  return `${name.replace(/\.[a-z]{3,4}$/i, '')}.${type === 'image/png' ? 'png' : 'jpg'}`;
}
