import { ERROR_STATUS, type ErrorCode } from '@muhasabah/core';
import type { FastifyError, FastifyInstance } from 'fastify';

/** A refusal that the API names to its caller. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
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
    return reply.code(ERROR_STATUS[code]).send({ error: code });
  });
};
