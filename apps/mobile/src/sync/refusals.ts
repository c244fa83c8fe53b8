import { Refusal } from '@alliance/core/records/refusal';

export function isRefusal(error: unknown, code: Refusal['code']): boolean {
  return error instanceof Refusal && error.code === code;
}

/** Returns `error` when it is a refusal. Any other error is a defect, which is logged and reported as unexpected. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal('unexpectedError');
}
