export type LineKind = 'heading' | 'bullet' | 'numbered' | 'checkbox' | 'plain';

/** `indent`, `marker` and `text`, joined, are the line exactly as it is stored. */
export interface Line {
  kind: LineKind;
  indent: string;
  marker: string;
  text: string;
}

/** Each ends in a space, so `#1234`, `-5` and `1.5` have none. A star is a key on door pads. */
const MARKERS: [LineKind, RegExp][] = [
  ['heading', /^()(#{1,3} )/],
  ['checkbox', /^( *)(- \[[ x]\] )/],
  ['bullet', /^( *)([-•] )/],
  ['numbered', /^( *)(\d{1,3}[.)] )/],
];

const LETTER = /\p{L}/u;

export function parseLine(source: string): Line {
  for (const [kind, pattern] of MARKERS) {
    const [start, indent = '', marker = ''] = pattern.exec(source) ?? [];
    if (start) return { kind, indent, marker, text: source.slice(start.length) };
  }
  return plainLine(source);
}

export function parseLines(note: string): Line[] {
  return note.split('\n').map(parseLine);
}

export function joinLines(lines: Line[]): string {
  return lines.map(({ indent, marker, text }) => indent + marker + text).join('\n');
}

/** The lines as the reader draws them. */
export function shownLines(note: string): Line[] {
  return note.split(/\r?\n/).map((source) => {
    const line = parseLine(source);
    return isCodeAfterHash(line) ? plainLine(source) : line;
  });
}

/** A heading needs a letter, since `# 4821` may be a code. */
export function isCodeAfterHash({ kind, text }: Line): boolean {
  return kind === 'heading' && !LETTER.test(text);
}

function plainLine(text: string): Line {
  return { kind: 'plain', indent: '', marker: '', text };
}
