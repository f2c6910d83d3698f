/** Stands for a secret that an error quotes. It must reach no request. */
export const CRASH_SECRET = 'MARKED-SECRET-4821';

/** Throws from a timer, where nothing can catch it. */
export function testCrash(): void {
  setTimeout(() => {
    throw new Error(`Test crash, quoting ${CRASH_SECRET}`);
  });
}
