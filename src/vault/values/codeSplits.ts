import { splitCodes } from './guessCodes';
import { chunk } from '../../lib/chunk';
import type { Field } from '../model/entry';

/** The ways in which the user can have a block of recovery codes split. */
const CODE_SPLITS = ['line', 'group', 'twoGroups', 'threeGroups', 'whole'] as const;

/** Undefined leaves it to the app's guess. */
export type CodeSplit = (typeof CODE_SPLITS)[number] | undefined;

/** The text as it was typed, and what the user settled about it. */
export type CodeBlock = Pick<Field, 'value' | 'codeSplit' | 'leftOutLines'>;

export interface CodeLine {
  text: string;
  /** Counted from 1, without empty and repeated lines. */
  number: number;
  isLeftOut: boolean;
  /** Of one key over several lines, this line's part. */
  codes: string[];
}

const GROUPS_IN_CODE = { group: 1, twoGroups: 2, threeGroups: 3 };
/** Longer groups are codes by themselves, so joining them is not offered. */
const MAX_JOINED_GROUP_LENGTH = 6;

const DIGIT = /\p{Nd}/u;
const GROUP = /[^\s,;|"\p{Cf}]+/gu;
const LIST_MARK = /^[#(]?\p{Nd}{1,2}[.):]$|^[^\p{L}\p{Nd}]+$/u;

/** The codes in reading order, each once. */
export function codesOf(block: CodeBlock): string[] {
  const split = splitOf(block);
  if (!split) return splitCodes(keptText(block));
  const codes = linesOf(keptText(block)).flatMap((line) => codesInLine(line, split));
  return split === 'whole' && codes.length > 0 ? [codes.join(' ')] : [...new Set(codes)];
}

/** The lines that give a code, and those that were left out. */
export function codeLinesOf(block: CodeBlock): CodeLine[] {
  const split = splitOf(block);
  const codes = codesOf(block);
  const leftOut = linesOf(block.leftOutLines);
  const lines = [...new Set(linesOf(block.value))].map((text, index) => ({
    text,
    number: index + 1,
    isLeftOut: leftOut.includes(text),
    codes: split ? codesInLine(text, split) : codes.filter((code) => text.includes(code)),
  }));
  return lines.filter((line) => line.isLeftOut || line.codes.length > 0);
}

/** The first choice of a split leaves out the lines without a digit that the guess passed over. */
export function settledAs(block: CodeBlock, codeSplit: CodeSplit): Omit<CodeBlock, 'value'> {
  const guessed = splitOf(block) ? [] : codesOf(block);
  const isSentence = (line: string): boolean =>
    !DIGIT.test(line) && !guessed.some((code) => line.includes(code));
  const sentences = DIGIT.test(guessed.join()) ? linesOf(keptText(block)).filter(isSentence) : [];
  return {
    codeSplit,
    leftOutLines: [...linesOf(block.leftOutLines), ...sentences].join('\n') || undefined,
  };
}

/** One split for each different result. The app's guess is among them only if none matches it. */
export function splitChoicesOf(block: CodeBlock): { split: CodeSplit; isCurrent: boolean }[] {
  const resultOf = (split: CodeSplit): string =>
    codesOf({ ...block, ...settledAs(block, split) }).join('\n');
  const current = resultOf(splitOf(block));
  const splitByResult = new Map<string, CodeSplit>();

  for (const split of [...CODE_SPLITS, undefined]) {
    const result = resultOf(split);
    const isOffered = result === current || joinsEvenly(block, split);
    if (isOffered && !splitByResult.has(result)) splitByResult.set(result, split);
  }
  return Array.from(splitByResult, ([result, split]) => ({ split, isCurrent: result === current }));
}

/** The block's `leftOutLines` once this line has been left out, or taken back in. */
export function leftOutLinesToggling(block: CodeBlock, line: string): string | undefined {
  const lines = new Set(linesOf(block.leftOutLines));
  if (!lines.delete(line)) lines.add(line);
  return [...lines].join('\n') || undefined;
}

/** Forgets each left-out line that is no longer in the text, so that it does not linger. */
export function withoutStrayLines(field: Field): Field {
  if (field.leftOutLines === undefined) return field;
  const lines = linesOf(field.value);
  const stillThere = linesOf(field.leftOutLines).filter((line) => lines.includes(line));
  return { ...field, leftOutLines: stillThere.join('\n') || undefined };
}

/** Another client may have splits that we lack. */
function splitOf({ codeSplit }: CodeBlock): CodeSplit {
  return CODE_SPLITS.find((known) => known === codeSplit);
}

function joinsEvenly(block: CodeBlock, split: CodeSplit): boolean {
  if (split !== 'twoGroups' && split !== 'threeGroups') return true;
  return linesOf(keptText(block))
    .map(groupsOf)
    .some(
      (groups) =>
        groups.length > 0 &&
        groups.length % GROUPS_IN_CODE[split] === 0 &&
        groups.every(({ start, end }) => end - start <= MAX_JOINED_GROUP_LENGTH),
    );
}

function codesInLine(line: string, split: NonNullable<CodeSplit>): string[] {
  const groups = groupsOf(line);
  if (groups.length === 0) return [];
  const size = split === 'line' || split === 'whole' ? groups.length : GROUPS_IN_CODE[split];
  return chunk(groups, size).map((code) => line.slice(code[0]?.start, code.at(-1)?.end));
}

/** Where each run of characters lies, leaving out bullets and the numbers of a list. */
function groupsOf(line: string): { start: number; end: number }[] {
  return Array.from(line.matchAll(GROUP))
    .filter(([text]) => !LIST_MARK.test(text))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

function keptText({ value, leftOutLines }: CodeBlock): string {
  if (!leftOutLines) return value;
  const leftOut = linesOf(leftOutLines);
  return linesOf(value)
    .filter((line) => !leftOut.includes(line))
    .join('\n');
}

function linesOf(text = ''): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}
