const TRIES = 3;

/** For a request that is one of many, so that one lost answer does not waste those before it. */
export async function withTries<Answer>(
  request: () => Promise<Answer>,
  isFinal: (error: unknown) => boolean,
): Promise<Answer> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await request();
    } catch (error) {
      if (tries === TRIES || isFinal(error)) throw error;
    }
  }
}
