import { fieldsIn, isNode, jsonIn, text } from '../formats/json';
import { identityTemplate } from '../roles';
import { sourceField, type SourceItem, type SourceField } from '../sourceItem';
import { contentFields } from '../sources/protonPass';
import { looksLikeValue } from '../tables/headerRow';
import { applyType } from '../tables/itemTypes';

const LASTPASS_TYPE = 'NoteType:';
const LASTPASS_NOTES = '\nNotes:';
/** LastPass gives a note the first of these addresses, and a login without one the second. */
const LASTPASS_NO_ADDRESS = /^http:\/\/(?:sn)?$/;
/** The one label of LastPass's own that looks like a password. */
const LASTPASS_ODD_LABEL = 'Use 802.1X';

/** One field a line. A line that does not start with a label continues the value above it. */
export function fieldsInLines(lines: string, separator: string): SourceField[] {
  const fields: SourceField[] = [];
  let isInKey = false;
  for (const line of lines.split('\n')) {
    const at = isInKey ? -1 : line.indexOf(separator);
    const above = fields[fields.length - 1];
    const name = line.slice(0, at);
    const startsField = at !== -1 && (!above || mayBeLabel(name));
    if (startsField) fields.push(sourceField(name, line.slice(at + separator.length)));
    else if (above) above.value += `\n${line}`;
    else fields.push(sourceField('', line));

    // An encrypted private key has lines such as "Proc-Type: 4,ENCRYPTED".
    if (line.includes('-----BEGIN')) isInKey = true;
    if (line.includes('-----END')) isInKey = false;
  }
  return fields;
}

function mayBeLabel(name: string): boolean {
  return name === LASTPASS_ODD_LABEL || !looksLikeValue(name);
}

/** NordPass writes further addresses and the user's own fields as a JSON list in one cell. */
export function fieldsInJson(cell: SourceField): SourceField[] {
  const parts = jsonIn(cell.value);
  if (parts === null) return [];
  if (!Array.isArray(parts)) return [cell];
  try {
    return parts.flatMap((part: unknown) => {
      if (!isNode(part) || !('value' in part)) return fieldsIn(part, cell.label);
      const field = sourceField(text(part.label), text(part.value));
      return { ...field, isDate: part.type === 'date', isConcealed: part.type === 'hidden' };
    });
  } catch {
    return [cell];
  }
}

/** LastPass keeps a card, passport and so on as a note of "Label:value" lines, with its type first. */
export function unpackLastPass(row: SourceItem): SourceItem {
  const fields = row.fields.filter(
    ({ key, value }) => key !== 'url' || !LASTPASS_NO_ADDRESS.test(value),
  );
  if (!row.note?.startsWith(LASTPASS_TYPE)) return { ...row, fields };

  const [lines = '', ...notes] = row.note.split(LASTPASS_NOTES);
  const item = { ...row, fields, note: notes.join(LASTPASS_NOTES) };
  for (const field of fieldsInLines(lines, ':')) {
    const isLocale = field.key === 'language' && /^[a-z]{2}-[A-Z]{2}$/.test(field.value);
    const isEmptyDate = /^,,?$/.test(field.value);
    const isDate = /^[A-Z][a-z]+,(?:\d*,)?\d{4}$/.test(field.value);
    if (field.key === 'notetype') applyType(item, { ...field, label: 'Note type' });
    else if (!isLocale && !isEmptyDate) fields.push({ ...field, isDate });
  }
  return { ...item, template: item.template ?? 'other' };
}

/** Proton Pass writes all of a card or an identity into the note's cell, as JSON. */
export function unpackProtonPass(item: SourceItem): SourceItem {
  const isOwnText = item.template === 'note' || item.template === 'password';
  const packed = isOwnText ? undefined : jsonIn(item.note ?? '');
  if (!isNode(packed)) return item;
  const { note, cardType, ...content } = packed;
  const fields = Object.entries(content).flatMap(([name, value]) => contentFields(name, value));
  const template = item.template === 'other' ? identityTemplate(fields) : item.template;
  return { ...item, template, fields: item.fields.concat(fields), note: text(note) };
}
