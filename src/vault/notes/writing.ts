import { EMPTY_BOX } from './checkboxes';
import {
  isCodeAfterHash,
  joinLines,
  parseLine,
  parseLines,
  type Line,
  type LineKind,
} from './lines';

export interface Selection {
  start: number;
  end: number;
}

/** A note in its input. */
export interface Writing {
  text: string;
  selection: Selection;
}

/** The kind of the line that the selection starts in. */
export function kindAt({ text, selection }: Writing): LineKind {
  return lineAt(text, selection.start).kind;
}

/** Gives the selected lines this kind, or makes them plain if the first one has it already. */
export function withKindToggled(writing: Writing, kind: LineKind): Writing {
  const { text, selection } = writing;
  const from = lineStart(text, selection.start);
  // A selection that ends with a line break does not reach into the next line.
  const to = lineEnd(text, Math.max(selection.start, selection.end - 1));
  const newKind = kindAt(writing) === kind ? 'plain' : kind;
  const parsed = parseLines(text.slice(from, to));
  const selected =
    newKind === 'plain' ? parsed : withOwnMarkersAsText(parsed, lineBefore(text, from));

  const lines: Line[] = [];
  let previous = lineBefore(text, from);
  for (const line of selected) {
    const isGap = selected.length > 1 && line.kind === 'plain' && line.text.trim() === '';
    const changed = isGap ? line : withKind(line, newKind, previous);
    if (!isGap) previous = changed;
    lines.push(changed);
  }

  const head = text.slice(0, from) + joinLines(lines);
  const afterCaret = Math.min(Math.max(0, to - selection.end), lineAt(text, to).text.length);
  return { text: head + text.slice(to), selection: caretAt(head.length - afterCaret) };
}

/**
 * Continues a list, or ends it on an empty item. Null unless `typed` is exactly what Return at the
 * caret would give, so a paste or a caret that is out of date changes nothing.
 */
export function afterReturn({ text, selection }: Writing, typed: string): Writing | null {
  const caret = selection.start;
  const [before, after] = [text.slice(0, caret), text.slice(caret)];
  if (typed !== `${before}\n${after}`) return null;

  const from = lineStart(text, caret);
  const line = lineAt(text, caret);
  if (line.kind === 'plain' || line.kind === 'heading') return null;
  if (caret < from + line.indent.length + line.marker.length) return null;

  if (line.text !== '') {
    const head = `${before}\n${line.indent}${markerOf(line.kind, line)}`;
    return { text: head + after, selection: caretAt(head.length) };
  }
  // A number that follows no other is the user's own, and stays.
  if (line.kind === 'numbered' && line.marker !== nextNumber(lineBefore(text, from))) return null;
  return { text: text.slice(0, from) + after, selection: caretAt(from) };
}

export function caretAt(position: number): Selection {
  return { start: position, end: position };
}

/** The start of "3. Mai" or "# 4821" is the user's own, so another marker must not replace it. */
function withOwnMarkersAsText(lines: Line[], before: Line | null): Line[] {
  return lines.map((line, index) => {
    const above = [before, ...lines.slice(0, index)].findLast(
      (other) => other?.kind === 'numbered',
    );
    const isOwnNumber = line.kind === 'numbered' && line.marker !== nextNumber(above ?? null);
    const isOwn = line.text !== '' && (isOwnNumber || isCodeAfterHash(line));
    return isOwn ? { ...line, kind: 'plain', marker: '', text: line.marker + line.text } : line;
  });
}

function withKind(line: Line, kind: LineKind, previous: Line | null): Line {
  if (line.kind === kind) return line;
  const indent = kind === 'heading' ? '' : line.indent;
  return { kind, indent, marker: markerOf(kind, previous), text: line.text };
}

function markerOf(kind: LineKind, previous: Line | null): string {
  if (kind === 'numbered') return nextNumber(previous);
  return { heading: '# ', bullet: '- ', checkbox: EMPTY_BOX, plain: '' }[kind];
}

function nextNumber(previous: Line | null): string {
  if (previous?.kind !== 'numbered') return '1. ';
  return previous.marker.replace(/\d+/, (number) => String(Number(number) + 1));
}

function lineAt(text: string, position: number): Line {
  return parseLine(text.slice(lineStart(text, position), lineEnd(text, position)));
}

function lineBefore(text: string, startOfLine: number): Line | null {
  return startOfLine === 0 ? null : lineAt(text, startOfLine - 1);
}

function lineStart(text: string, position: number): number {
  return text.slice(0, position).lastIndexOf('\n') + 1;
}

function lineEnd(text: string, position: number): number {
  const lineBreak = text.indexOf('\n', position);
  return lineBreak === -1 ? text.length : lineBreak;
}
