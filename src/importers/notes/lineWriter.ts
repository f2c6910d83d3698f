import { isFilled } from '../sourceItem';

/**
 * Collects a rich text's lines. A break waits for the next text, so that a paragraph inside a list
 * item or a table cell stays on the line of its marker or row.
 */
export class LineWriter {
  private readonly lines: string[] = [];
  private line = '';
  private state: 'beforeText' | 'inText' | 'afterBreak' = 'beforeText';

  /** Spaces between two blocks are only the file's layout. */
  write(text: string): void {
    this.writeExactly(this.state === 'inText' ? text : text.replace(/^[ \t]+/, ''));
  }

  writeExactly(text: string): void {
    if (text === '') return;
    if (this.state === 'afterBreak') this.startLine();
    // Editors store typed spaces as no-break spaces, which would not match in a password.
    this.line += text.replaceAll('\u00a0', ' ');
    this.state = 'inText';
  }

  startLine(marker = ''): void {
    if (isFilled(this.line)) this.lines.push(this.line.trimEnd());
    this.line = marker;
    this.state = 'beforeText';
  }

  /** A checkbox takes the place of its list item's bullet. */
  startCheckbox(marker: string): void {
    if (this.state === 'beforeText') this.line = this.line.replace(/- $/, '') + marker;
    else this.startLine(marker);
  }

  startNextCell(): void {
    this.line += ' | ';
    this.state = 'beforeText';
  }

  endBlock(): void {
    if (this.state === 'inText') this.state = 'afterBreak';
  }

  /** A break that follows another leaves an empty line. */
  breakLine(): void {
    if (this.state !== 'afterBreak') return this.endBlock();
    this.startLine();
    this.lines.push('');
  }

  finish(): string {
    this.startLine();
    return this.lines.join('\n').trimEnd();
  }
}
