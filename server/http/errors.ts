import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReason,
} from '@muhasabah/core';
import type { FastifyError, FastifyInstance } from 'fastify';

/** An error whose `code` and `reason` the API sends to its caller. */
export class HttpError extends Error {
  readonly reason?: ErrorReason;

  constructor(
    readonly code: ErrorCode,
    options?: ErrorOptions & { reason?: ErrorReason },
  ) {
    super(code, options);
    this.reason = options?.reason;
  }
}

interface ErrorTrace {
  type: string;
  code?: unknown;
  status?: unknown;
  cause?: ErrorTrace;
}

/** Leaves out every message: the database's and the model's errors quote the user's text. */
export const traceOf = (error: unknown): ErrorTrace => {
  const { constructor, code, status, cause } = Object(error);
  return {
    type: constructor?.name,
    code,
    status,
    cause: cause && traceOf(cause),
  };
};

const codeOf = (error: FastifyError): ErrorCode => {
  if (error instanceof HttpError) {
    return error.code;
  }
  if (error.statusCode === ERROR_STATUS.too_large) {
    return 'too_large';
  }
  return (error.statusCode ?? 500) < 500 ? 'invalid_request' : 'internal';
};

export const answerErrorsByCode = (app: FastifyInstance): void => {
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const code = codeOf(error);
    if (ERROR_STATUS[code] >= 500) {
      request.log.error({ failure: traceOf(error) }, code);
    }
    const reason = error instanceof HttpError ? error.reason : undefined;
    return reply.code(ERROR_STATUS[code]).send({ error: code, reason });
  });
};
