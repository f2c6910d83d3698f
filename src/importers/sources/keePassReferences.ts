import { groupBy } from '../../lib/groupBy';
import { MAX_VALUE_LENGTH } from '../../vault/model/limits';
import type { SourceItem } from '../sourceItem';

export interface KeePassItem extends SourceItem {
  /** In hexadecimal. It is worked out only for a file that has references. */
  uuid(): string;
}

interface Text {
  value: string;
  isConcealed?: boolean;
}

/** {REF:P@I:46C9…} is the password (P) of the entry whose ID (I) is 46C9…. */
const REFERENCE = /\{REF:([TUPAN])@([TUPANI]):([^{}]+)\}/gi;
const REFERENCE_START = /\{REF:/i;
const LABELS: Record<string, string> = { U: 'UserName', P: 'Password', A: 'URL' };
/** This many in one text also ends a circle of references. */
const MAX_REPLACEMENTS = 20;

/** Gives a function that puts the values in place of an item's references to other items. */
export function referenceResolver(items: KeePassItem[]): (item: KeePassItem) => SourceItem {
  const indexes = new Map<string, Map<string, KeePassItem[]>>();

  /** Only a text that one item alone has is sure to mean that item. */
  function itemWith(part: string, text: string): KeePassItem | undefined {
    const index =
      indexes.get(part) ?? groupBy(items, (item) => partOf(item, part).value.toUpperCase());
    indexes.set(part, index);
    const [item, other] = index.get(text.toUpperCase()) ?? [];
    return other ? undefined : item;
  }

  function resolve(text: Text): Text {
    let { isConcealed } = text;
    let replacements = 0;

    function expand(value: string): string {
      return value.replace(REFERENCE, (reference, wanted: string, part: string, sought: string) => {
        const item = itemWith(part.toUpperCase(), sought);
        const found = item && partOf(item, wanted.toUpperCase());
        replacements += 1;
        if (!found || found.value.length > MAX_VALUE_LENGTH || replacements > MAX_REPLACEMENTS)
          return reference;
        isConcealed ||= found.isConcealed;
        return expand(found.value);
      });
    }

    const value = expand(text.value);
    return replacements > MAX_REPLACEMENTS ? text : { value, isConcealed };
  }

  return (item) => {
    if (!hasReference(item)) return item;
    const title = resolve({ value: item.title });
    const resolved = {
      ...item,
      // A title is never hidden.
      title: title.isConcealed ? item.title : title.value,
      note: resolve({ value: item.note ?? '' }).value,
      fields: item.fields.map((field) => ({ ...field, ...resolve(field) })),
    };
    return { ...resolved, leftBehind: { ...item.leftBehind, reference: hasReference(resolved) } };
  };
}

function hasReference({ title, note = '', fields }: SourceItem): boolean {
  return (
    REFERENCE_START.test(title + note) || fields.some(({ value }) => REFERENCE_START.test(value))
  );
}

function partOf(item: KeePassItem, part: string): Text {
  if (part === 'I') return { value: item.uuid() };
  if (part === 'T') return { value: item.title };
  if (part === 'N') return { value: item.note ?? '', isConcealed: true };
  const field = item.fields.find(({ label }) => label === LABELS[part]);
  return { value: field?.value ?? '', isConcealed: part === 'P' || field?.isConcealed };
}
