import * as v from 'valibot';
import { REFUSAL_CODES, type RefusalCode } from '../registry/refusalCodes.ts';

export const RefusalDataSchema = v.object({
  // A newer server may send a code that this version does not know.
  code: v.fallback(v.picklist(REFUSAL_CODES), 'unexpectedError'),
  values: v.record(v.string(), v.union([v.string(), v.number()])),
});
export type RefusalData = v.InferOutput<typeof RefusalDataSchema>;

/** An expected rejection of a request. The app turns `code` and `values` into text for the player. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly values: RefusalData['values'];

  constructor(code: RefusalCode, values: RefusalData['values'] = {}) {
    super(`Refused with code ${code} and values ${JSON.stringify(values)}`);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }

  toData(): RefusalData {
    return { code: this.code, values: this.values };
  }
}

/** Returns `input` parsed by `schema`, or throws the `invalidInput` refusal that names the first invalid field. */
export function parseInput<TOutput>(schema: v.GenericSchema<unknown, TOutput>, input: unknown): TOutput {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal('invalidInput', { field: v.getDotPath(issue) ?? '', rule: issue.type });
}
