import { RefusalDataSchema } from '@alliance/core/records/refusal';
import type { RefusalCode } from '@alliance/core/registry/refusalCodes';
import * as v from 'valibot';

export interface Reply {
  readonly status: number;
  /** The parsed JSON, or the text of any other content type. */
  readonly body: unknown;
  /** Null for a successful reply. */
  readonly refusalCode: RefusalCode | null;
}

export async function sendRequest(
  url: string,
  options: { method: string; token?: string; body?: unknown },
): Promise<Reply> {
  const { method, token, body } = options;
  const headers = new Headers();
  if (token !== undefined) headers.set('Authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('Content-Type', 'application/json');
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const replyBody: unknown = isJson ? await response.json() : await response.text();
  const refusalCode = response.ok ? null : v.parse(v.object({ refusal: RefusalDataSchema }), replyBody).refusal.code;
  return { status: response.status, body: replyBody, refusalCode };
}
