import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import { HttpError } from './errors';

type OutputOf<Schema> = Schema extends v.GenericSchema
  ? v.InferOutput<Schema>
  : unknown;

interface ValibotTypes extends FastifyTypeProvider {
  validator: OutputOf<this['schema']>;
  serializer: OutputOf<this['schema']>;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypes
>;

export const NO_CONTENT = { 204: v.void() };

export const validateWithValibot = (app: FastifyInstance): Api => {
  app.setValidatorCompiler<v.GenericSchema>(({ schema }) => input => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    return result.success
      ? { value: result.output }
      : { error: new HttpError('invalid_request') };
  });
  // Many clients name a JSON type on a call that has no body, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  return app.withTypeProvider<ValibotTypes>();
};
