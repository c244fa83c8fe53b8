import * as v from 'valibot';

/** A UUID in lower case, as PostgreSQL returns it. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));
