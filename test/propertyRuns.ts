const DEFAULT_SEED = 1;

/** Parameters for fast-check. PROPERTY_RUNS and PROPERTY_SEED make a longer or different search. */
export function propertyRuns(defaultRuns: number): { numRuns: number; seed: number } {
  return {
    numRuns: wholeNumberFrom('PROPERTY_RUNS') ?? defaultRuns,
    seed: wholeNumberFrom('PROPERTY_SEED') ?? DEFAULT_SEED,
  };
}

function wholeNumberFrom(variable: string): number | null {
  const { env } = process;
  const text = env[variable];
  if (!text) return null;
  if (!/^\d+$/.test(text)) throw new Error(`${variable} must be a whole number, not "${text}".`);
  return Number(text);
}
