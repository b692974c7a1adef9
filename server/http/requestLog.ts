import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { getErrorTrace } from './errors';

/** Writes one log line per request instead of Fastify's two, and omits `error.message`. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      req: request,
      statusCode: reply.statusCode,
      responseTime: reply.elapsedTime,
    };
    if (error) {
      reply.log.error(
        { ...fields, failure: getErrorTrace(error) },
        'request errored',
      );
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
