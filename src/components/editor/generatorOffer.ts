import type { DraftField } from '../../vault/editing/draft';

/** Whether a field has the generator on its input, only in its menu, or not at all. */
export function generatorOfferFor({ kind }: DraftField): 'button' | 'menu' | 'none' {
  if (kind === 'date') return 'none';
  return kind === 'password' || kind === 'pin' ? 'button' : 'menu';
}
