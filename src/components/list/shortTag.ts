import { shorten } from '../../vault/model/limits';

/** About what fits on a chip on a small phone. */
const MAX_SHOWN_LENGTH = 28;

export function shortTag(tag: string): string {
  return shorten(tag, MAX_SHOWN_LENGTH);
}
