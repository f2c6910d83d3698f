import * as v from 'valibot';

/** The ID of an entry or a file, on the device and on the server alike. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{21}$/));
