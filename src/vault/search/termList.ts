/** Distinct terms, each with the numbers of the entries that have it. */
export class TermList {
  private readonly numbersByTerm = new Map<string, number[]>();
  /** A term a line. The engine scans one long text far faster than our code can many short ones. */
  private lines = '\n';

  add(terms: Set<string>, number: number): void {
    for (const term of terms) {
      const numbers = this.numbersByTerm.get(term);
      if (numbers) {
        numbers.push(number);
      } else {
        this.numbersByTerm.set(term, [number]);
        this.lines += `${term}\n`;
      }
    }
  }

  /** `part` is not empty, and has no line break. */
  termsHolding(part: string): string[] {
    const { lines } = this;
    const terms: string[] = [];
    let place = lines.indexOf(part);
    while (place !== -1) {
      const end = lines.indexOf('\n', place);
      terms.push(lines.slice(lines.lastIndexOf('\n', place) + 1, end));
      place = lines.indexOf(part, end);
    }
    return terms;
  }

  numbersOf(term: string): number[] {
    return this.numbersByTerm.get(term) ?? [];
  }
}
