import { ImportError } from '../importError';

/**
 * Refuses a text that holds too many of these characters. A "{}" takes 30 times its size once it is
 * parsed, so a file within the size limit could still use up the memory.
 */
export function checkMarkCount(text: string, marks: string, limit: number): void {
  if (text.length <= limit) return;
  let count = 0;
  for (const mark of marks) {
    for (let at = text.indexOf(mark); at !== -1; at = text.indexOf(mark, at + 1)) {
      count += 1;
      if (count > limit) throw new ImportError('tooManyItems');
    }
  }
}
