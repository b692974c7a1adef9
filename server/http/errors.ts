import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReason,
} from '@muhasabah/core';
import type {
  FastifyBaseLogger,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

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
export const getErrorTrace = (error: unknown): ErrorTrace => {
  const { constructor, code, status, cause } = Object(error);
  return {
    type: constructor?.name,
    code,
    status,
    cause: cause && getErrorTrace(cause),
  };
};

const getErrorCode = (error: FastifyError): ErrorCode => {
  if (error instanceof HttpError) {
    return error.code;
  }
  if (error.statusCode === ERROR_STATUS.too_large) {
    return 'too_large';
  }
  return (error.statusCode ?? 500) < 500 ? 'invalid_request' : 'internal';
};

/** Logs `error` if it is the server's fault, and returns the code to send for it. */
export const reportError = (
  log: FastifyBaseLogger,
  error: FastifyError,
): ErrorCode => {
  const code = getErrorCode(error);
  if (ERROR_STATUS[code] >= 500) {
    log.error({ failure: getErrorTrace(error) }, code);
  }
  return code;
};

export const sendError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const code = reportError(request.log, error);
  const reason = error instanceof HttpError ? error.reason : undefined;
  return reply.code(ERROR_STATUS[code]).send({ error: code, reason });
};

export const setErrorHandlers = (app: FastifyInstance): void => {
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found');
  });
  app.setErrorHandler(sendError);
};
