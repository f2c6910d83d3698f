/** Works each result out once. The results last as long as the function that this returns. */
export function memoize<Input, Result>(work: (input: Input) => Result): (input: Input) => Result {
  const results = new Map<Input, Result>();

  return (input) => {
    const result = results.get(input) ?? work(input);
    results.set(input, result);
    return result;
  };
}
