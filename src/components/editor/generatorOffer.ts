import type { GeneratorMode } from '../../passwords/recipe';
import type { DraftField } from '../../vault/editing/draft';
import type { FieldKind } from '../../vault/model/entry';
import type { Role } from '../../vault/model/roles';

/** The template fields whose values the user chooses. The others are facts, or someone issues them. */
const MODE_BY_ROLE: Record<string, GeneratorMode | 'byKind'> = {
  password: 'byKind',
  wifiPassword: 'byKind',
  secret: 'byKind',
  pin: 'byKind',
  pin2: 'byKind',
  doorCode: 'pin',
  answer: 'words',
  passphrase: 'words',
} satisfies Partial<Record<Role, GeneratorMode | 'byKind'>>;

const MODE_BY_KIND: Partial<Record<FieldKind, GeneratorMode>> = {
  text: 'characters',
  password: 'characters',
  number: 'pin',
  pin: 'pin',
};

/** The mode that a field's generator opens in, if it has one. */
export function generatorModeFor({ kind, role }: DraftField): GeneratorMode | undefined {
  if (!MODE_BY_KIND[kind]) return undefined;
  const mode = role ? MODE_BY_ROLE[role] : 'byKind';
  return mode === 'byKind' ? MODE_BY_KIND[kind] : mode;
}

/** Whether a field has the generator on its input, only in its menu, or not at all. */
export function generatorOfferFor(field: DraftField): 'button' | 'menu' | 'none' {
  if (!generatorModeFor(field)) return 'none';
  const { kind, role } = field;
  const couldBeAnything = (!role || role === 'secret') && (kind === 'text' || kind === 'number');
  return couldBeAnything ? 'menu' : 'button';
}
