import { Refusal } from '@alliance/core/records/refusal';
import type { RefusalCode } from '@alliance/core/registry/refusalCodes';
import type { FastifyError, FastifyInstance } from 'fastify';

const DEFAULT_REFUSAL_STATUS = 409;
const STATUSES_BY_CODE: Partial<Record<RefusalCode, number>> = {
  invalidInput: 400,
  invalidCode: 400,
  invalidCredentials: 400,
  wrongPassword: 400,
  notSignedIn: 401,
  proRequired: 402,
  leaderOnly: 403,
  notMember: 403,
  officerOnly: 403,
  selfOrOfficerOnly: 403,
  invalidInviteCode: 404,
  notFound: 404,
  requestTooLarge: 413,
  rateLimited: 429,
  mailUnavailable: 503,
  serverUnavailable: 503,
};

/** Every error reply has the body `{ refusal: { code, values } }`. */
export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = error instanceof Refusal ? error : toRefusal(error);
    if (refusal.code === 'serverUnavailable') request.log.error(error);
    if (refusal.code === 'rateLimited') void reply.header('Retry-After', refusal.values.retryAfterSeconds);
    return reply.status(STATUSES_BY_CODE[refusal.code] ?? DEFAULT_REFUSAL_STATUS).send({ refusal: refusal.toData() });
  });
}

function toRefusal({ statusCode = 500, code }: FastifyError): Refusal {
  if (statusCode === 413) return new Refusal('requestTooLarge');
  if (statusCode < 500) return new Refusal('invalidInput', { field: '', rule: code });
  return new Refusal('serverUnavailable');
}
