import { Refusal, RefusalDataSchema } from '@alliance/core/records/refusal';
import * as v from 'valibot';
import type { SyncServices } from './syncServices.ts';

const DEFAULT_TIMEOUT_MILLISECONDS = 20_000;

const ErrorBodySchema = v.object({ refusal: RefusalDataSchema });

export interface ApiRequest<TReply> {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly path: string;
  readonly body?: unknown;
  readonly reply: v.GenericSchema<unknown, TReply>;
  readonly timeoutMilliseconds?: number;
}

export class ApiClient {
  token: string | null = null;
  private readonly services: SyncServices;
  private readonly onSessionExpired: () => void;

  constructor(services: SyncServices, onSessionExpired: () => void) {
    this.services = services;
    this.onSessionExpired = onSessionExpired;
  }

  /** Every failure is a `Refusal`: the server's own, `offline`, or `serverUnavailable` for an unexpected reply. */
  async request<TReply>(request: ApiRequest<TReply>): Promise<TReply> {
    const { token } = this;
    const { status, text } = await this.send(request, token);
    const reply = v.safeParse(v.pipe(v.string(), v.parseJson(), status === 200 ? request.reply : v.never()), text);
    if (reply.success) return reply.output;

    const errorBody = v.safeParse(v.pipe(v.string(), v.parseJson(), ErrorBodySchema), text);
    // A proxy or a Wi-Fi sign-in page answered instead of the server.
    if (!errorBody.success) throw new Refusal(status === 413 ? 'requestTooLarge' : 'serverUnavailable');
    const { code, values } = errorBody.output.refusal;
    if (code === 'notSignedIn' && token === this.token) this.onSessionExpired();
    throw new Refusal(code, values);
  }

  private async send(request: ApiRequest<unknown>, token: string | null): Promise<{ status: number; text: string }> {
    const { method, path, body, timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS } = request;
    const headers: Record<string, string> = {};
    if (token !== null) headers.Authorization = `Bearer ${token}`;
    if (body !== undefined) headers['Content-Type'] = 'application/json';

    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMilliseconds);
    try {
      const init = { method, headers, body: JSON.stringify(body), signal: abortController.signal };
      const response = await this.services.fetch(this.services.apiUrl + path, init);
      return { status: response.status, text: await response.text() };
    } catch {
      throw new Refusal('offline');
    } finally {
      clearTimeout(timer);
    }
  }
}
