import { piecesByLine, type Piece } from './pastedPieces';
import { groupBy } from '../../lib/groupBy';

const MIN_CODE_LENGTH = 6;

const CODE_CHARACTERS = /^[A-Za-z\p{Nd}][\w\p{Nd}\s+/=\u2010-\u2013-]+$/u;
const DIGIT = /\p{Nd}/u;
const DASHED_LETTERS = /^(?:[a-z]{4}(?:-[a-z]{4}){2,}|[a-z]{5}(?:-[a-z]{5}){2,})$/i;
const DATE = /^\d{1,4}[-/]\d\d?[-/]\d{1,4}$/;
const GUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** Such as 1Password, Office365 and 2-step. */
const WORD_WITH_NUMBER = /^(?:\d?[A-Z][a-z]{3,}\d*|\d\d?-[A-Za-z][a-z]{3,}(?:-[A-Za-z]+)*)$/;

/**
 * The codes in a pasted block, in reading order, each once and exactly as written. Headings and
 * footers are left out: the codes of one service share a shape, and the words around them do not.
 */
export function splitCodes(text: string): string[] {
  const lines = piecesByLine(text);
  const pieces = lines.flat();
  const attempts = [listedCodes(lines), uniformItems(pieces), codeInSentence(pieces)];
  const codes = attempts.find((found) => found.length > 0) ?? [];
  return withoutIdentifier([...new Set(withColumnsParted(codes.map((code) => code.text)))]);
}

/** One GUID beside codes of another shape says what they are for. Several are codes themselves. */
function withoutIdentifier(codes: string[]): string[] {
  const others = codes.filter((code) => !GUID.test(code));
  return others.length > 0 && others.length === codes.length - 1 ? others : codes;
}

/** Clear codes that have a line to themselves or repeat a shape, and items that look like them. */
function listedCodes(lines: Piece[][]): Piece[] {
  const clearCodes = lines.flat().filter(isClearCode);
  const looks = new Set(clearCodes.map(lookOf));
  const shapes = repeatedShapes(clearCodes);
  const shapesInSentences = repeatedShapes(clearCodes.filter((code) => !code.standsAlone));

  return lines.flatMap((line) => {
    if (line.every(isClearCode)) return line;
    const isRowOfCodes = new Set(line.map(shapeOf)).size === 1;
    return line.filter((piece, index) => {
      const isListed = piece.standsAlone || isRowOfCodes;
      if (!isClearCode(piece)) return isListed && looks.has(lookOf(piece));
      // An account name in a heading can have the codes' shape by chance.
      return (isListed || index === 0 ? shapes : shapesInSentences).has(shapeOf(piece));
    });
  });
}

/** Short codes and codes without a digit show only by most items having one shape. */
function uniformItems(pieces: Piece[]): Piece[] {
  const items = pieces.filter((piece) => piece.standsAlone && CODE_CHARACTERS.test(piece.text));
  const groups = [...groupBy(items, shapeOf).values()];
  return groups.find((group) => group.length > 1 && group.length > items.length * 0.6) ?? [];
}

/** "Your new code is …". A recovery key is longer than an account name or number beside it. */
function codeInSentence(pieces: Piece[]): Piece[] {
  return pieces
    .filter(isClearCode)
    .sort((a, b) => b.text.length - a.text.length)
    .slice(0, 1);
}

/** Twenty groups of four digits are the usual ten codes, even if copying closed their gaps. */
function withColumnsParted(codes: string[]): string[] {
  const pairs = codes.flatMap((code) => code.match(/\d{4} \d{4}/g) ?? []);
  return pairs.length === 10 && pairs.join(' ') === codes.join(' ') ? pairs : codes;
}

/** Could hardly be a word, a name or a date. */
function isClearCode({ text }: Piece): boolean {
  if (text.length < MIN_CODE_LENGTH || !CODE_CHARACTERS.test(text)) return false;
  if (DATE.test(text) || WORD_WITH_NUMBER.test(text)) return false;
  return DIGIT.test(text) || DASHED_LETTERS.test(text);
}

/** "a1b2-c3d4" has the shape "xxxx-xxxx". */
function shapeOf({ text }: Piece): string {
  return text.replace(/[A-Za-z\p{Nd}]/gu, 'x');
}

/** The shape, and which letter cases occur in it. */
function lookOf(piece: Piece): string {
  return [shapeOf(piece), /[a-z]/.test(piece.text), /[A-Z]/.test(piece.text)].join();
}

function repeatedShapes(pieces: Piece[]): Set<string> {
  const groups = [...groupBy(pieces, shapeOf)];
  return new Set(groups.filter(([, alike]) => alike.length > 1).map(([shape]) => shape));
}
