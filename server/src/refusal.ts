import * as v from 'valibot';

export const ERASED = 'This space was erased.';

/** A request that the API turns down. Its message goes to the client and never quotes input. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(statusCode: number, message: string, retryAfterSeconds?: number) {
    super(message);
    this.statusCode = statusCode;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Gives one part of a request in its schema's type, or refuses it with 400. */
export function parsePart<Schema extends v.GenericSchema>(
  part: 'path' | 'query' | 'headers' | 'body',
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new Refusal(400, `Invalid ${part}: ${describeIssue(result.issues[0])}.`);
}

/** Valibot's own messages quote the input. */
function describeIssue(issue: v.GenericIssue): string {
  if (issue.expected === 'never') return 'it has a key that the API does not know';
  const key = v.getDotPath(issue);
  return key ? `${key} is missing or malformed` : 'it must be a JSON object';
}
