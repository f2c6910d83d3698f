/** Some licence files are written as one comment, in C or in PostScript. */
const COMMENT_MARK = /^(\/\/|\/\*|\*\/?|%%Copyright:) ?/;
/** A line that only underlines or separates. */
const RULE = /^[-=*_#~ ]{3,}$/;
/** A line that starts an item of a list, a notice or a labelled fact. */
const OWN_LINE = /^([-*•] |\(?(\d{1,2}|[a-z])[.)] |Copyright (\([cC]\)|©|\d)|License:|Source:)/;

/** Undoes a text's wrapping at 80 columns, which a phone would wrap again. No word changes. */
export function toParagraphs(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim().replace(/\s+/g, ' '));
  return withoutCommentMarks(lines)
    .map((line) => (RULE.test(line) ? '' : line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map(unwrap);
}

function withoutCommentMarks(lines: string[]): string[] {
  const isComment = lines.every((line) => line === '' || COMMENT_MARK.test(line));
  return isComment ? lines.map((line) => line.replace(COMMENT_MARK, '')) : lines;
}

function unwrap(paragraph: string): string {
  return paragraph
    .split('\n')
    .map((line) => (OWN_LINE.test(line) ? `\n${line}` : ` ${line}`))
    .join('')
    .trim();
}
