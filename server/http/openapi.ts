import swagger from '@fastify/swagger';
import { errorSchema } from '@muhasabah/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import type { GenericSchema } from 'valibot';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import { version } from '../package.json';

const convertEach = (schemas: object) =>
  Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema)
      .map(([name, schema]: [string, GenericSchema]) => [
        name,
        toJsonSchema(schema, {
          target: 'openapi-3.0',
          typeMode: 'input',
          errorMode: 'ignore',
        }),
      ]),
  );

export const describeApi = async (app: FastifyInstance): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Muhasabah Diary API', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema = {}, url, route }) => {
      const { body, params, querystring, response, ...rest } = schema;
      return {
        url,
        schema: {
          ...rest,
          security: route.config?.isOpen ? [] : [{ token: [] }],
          ...convertEach({ body, params, querystring }),
          response: convertEach({ ...Object(response), default: errorSchema }),
        },
      };
    },
  });
  app.get(
    '/openapi.json',
    { config: OPEN_TO_GUESTS, schema: { hide: true } },
    () => app.swagger(),
  );
};
