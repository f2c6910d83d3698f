/** Rejects when the answer takes too long. The work behind it is not stopped. */
export function withDeadline<Answer>(
  answer: Promise<Answer>,
  milliseconds: number,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer came in time')), milliseconds);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
