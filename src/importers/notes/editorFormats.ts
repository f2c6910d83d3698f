import { checkbox, joinParagraphs } from './noteItem';
import { isNode, node, nodes, text, type Node } from '../formats/json';
import { ImportError } from '../importError';

const MAX_DEPTH = 100;
const STRUCK_OUT_FLAG = 4;

const TAGS = new Map<unknown, string>([
  ['autolink', 'a'],
  ['code', 'pre'],
  ['linebreak', 'br'],
  ['link', 'a'],
  ['listitem', 'li'],
  ['mark', 'span'],
  ['table', 'table'],
  ['tablecell', 'td'],
  ['tablerow', 'tr'],
]);

/** A part of a "Super" note of Standard Notes as HTML, so that one reader serves all rich text. */
export function superNoteHtml(part: Node, parent: Node = {}, depth = 0): string {
  if (depth > MAX_DEPTH) throw new ImportError('damaged');
  if ('text' in part) {
    const isStruckOut = (Number(text(part.format)) & STRUCK_OUT_FLAG) !== 0;
    return isStruckOut ? `<s>${escaped(part.text)}</s>` : escaped(part.text);
  }
  if ('src' in part) return `<img src="${escaped(part.src)}"/>`;

  const children = nodes(part.children);
  const inner = children.map((child) => superNoteHtml(child, part, depth + 1)).join('');
  // Headings and lists name their own tag.
  const tag = /^(?:h\d|ol|ul)$/.exec(text(part.tag))?.[0] ?? TAGS.get(part.type) ?? 'div';
  if (tag === 'br') return '<br/>';
  if (tag === 'a') return `<a href="${escaped(part.url)}">${inner}</a>`;
  // An inner list stands in an item of its own, which is not shown.
  if (tag === 'li' && children[0]?.type === 'list') return inner;
  if (parent.listType === 'check')
    return `<li aria-checked="${part.checked === true}">${inner}</li>`;
  return `<${tag}>${inner || '<br/>'}</${tag}>`;
}

export function isSuperNote(json: unknown): json is { root: Node } {
  return isNode(json) && isNode(json.root) && json.root.type === 'root';
}

/** The text of Standard Notes' checklist or spreadsheet, and undefined for any other JSON. */
export function editorText(json: unknown): string | undefined {
  if (!isNode(json)) return undefined;
  if ('schemaVersion' in json && Array.isArray(json.groups)) {
    return joinParagraphs(json.groups.map(node).map(taskGroupText));
  }
  if ('activeSheet' in json && Array.isArray(json.sheets)) {
    return joinParagraphs(json.sheets.map(node).map(sheetText));
  }
  return undefined;
}

function taskGroupText({ name, tasks, draft }: Node): string {
  const lines = nodes(tasks).map(
    (task) => checkbox(task.completed === true) + text(task.description),
  );
  return [`# ${text(name)}`, ...lines, text(draft)].join('\n').trimEnd();
}

function sheetText({ name, rows }: Node): string {
  const lines = nodes(rows).map(({ cells }) =>
    nodes(cells)
      .map(({ value }) => text(value))
      .join(' | '),
  );
  return [`# ${text(name)}`, ...lines].join('\n');
}

function escaped(value: unknown): string {
  return text(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}
