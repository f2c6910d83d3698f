/** A word or a possible code in a pasted block. */
export interface Piece {
  text: string;
  /** Nothing else is in its list item or column. */
  standsAlone: boolean;
}

/** What comes between two items on a line. A single space does not: a code may hold one. */
const SEPARATORS = [
  /\t|\s\s+/,
  /[,;:|،؛、，；："'`“”[\]]/,
  /[*•◦▪■□●○·☐]|(?:^|\s)[-–—+>]+(?=\s|$)/,
  // Invisible marks that come along from web pages and right-to-left text.
  /\p{Cf}/u,
  // The numbers of a list: "1.", "2)", "(3)", or a bare number before an item.
  /(?:^|\s)[#(]?\p{Nd}{1,2}[.)]|^\s?#?\p{Nd}{1,2}\s(?=\S{3})/u,
  /[.!](?:\s|$)/,
];

/** Some services list spent codes too, and mark them. */
const SPENT = /\(used\)$/i;

const SHORT_GROUP = /^[A-Za-z\p{Nd}]{2,5}$/u;
const DIGIT_GROUPS_OR_WORD = /\p{Nd}{3,5}(?:\s\p{Nd}{3,5}(?!\S))+|\S+/gu;

/** The pieces of each line, without bullets, list numbers and punctuation. */
export function piecesByLine(text: string): Piece[][] {
  return text.split(/[\r\n\u2028\u2029]+/).map((line) => itemsOf(line).flatMap(piecesOf));
}

function itemsOf(line: string): string[] {
  let items = [line];
  for (const separator of SEPARATORS) items = items.flatMap((item) => item.split(separator));
  return items.map((item) => item.trim()).filter((item) => item !== '' && !SPENT.test(item));
}

function piecesOf(item: string): Piece[] {
  const texts = isInEvenGroups(item) ? [item] : (item.match(DIGIT_GROUPS_OR_WORD) ?? []);
  return texts.map((text) => ({ text, standsAlone: texts.length === 1 }));
}

/** "ab1c d2ef" is one code, spaced for reading. */
function isInEvenGroups(item: string): boolean {
  const groups = item.split(/\s/);
  return groups.every((group) => SHORT_GROUP.test(group) && group.length === groups[0]?.length);
}
