import accepts from '@fastify/accepts';
import formbody from '@fastify/formbody';
import { operatorSchema } from '@muhasabah/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import type { Context } from '../context';
import type { Api } from '../http/validation';
import {
  deletionFormSchema,
  type DeletionState,
  reportFormError,
  submitDeletionForm,
} from './deletionForm';
import { getDeletionPage } from './deletionPage';
import { getLanguage, sendPage } from './layout';
import { getOperator } from './operator';
import { PRIVACY_PAGE } from './privacyPage';
import { TEXTS } from './texts';

const PAGE_ROUTE = { config: OPEN_TO_GUESTS, schema: { hide: true } };

const FORM_LIMIT_BYTES = 8 * 1024;

export const addPageRoutes = (api: Api, context: Context): void => {
  const operator = getOperator(context.settings);

  const sendDeletionPage = (
    reply: FastifyReply,
    { step, email, error, status = 200 }: DeletionState,
  ) => {
    const { errors } = TEXTS[getLanguage(reply.request)].deletion;
    const view = { operator, email, error: error && errors[error] };
    return sendPage(reply.code(status), getDeletionPage(step), view);
  };

  api.get(
    '/operator',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: "The operator's name and email address",
        response: { 200: operatorSchema },
      },
    },
    async () => operator,
  );

  // A plugin scope, so that the API's routes accept no form and send no HTML.
  api.register(async (pages: Api) => {
    await pages.register(accepts);
    await pages.register(formbody);
    pages.setErrorHandler<FastifyError>((error, request, reply) =>
      sendDeletionPage(reply, {
        step: 'email',
        ...reportFormError(request, error),
      }),
    );

    pages.get('/privacy', PAGE_ROUTE, (_, reply) =>
      sendPage(reply, PRIVACY_PAGE, { operator }),
    );
    pages.get('/account/delete', PAGE_ROUTE, (_, reply) =>
      sendDeletionPage(reply, { step: 'email' }),
    );
    pages.post(
      '/account/delete',
      {
        config: OPEN_TO_GUESTS,
        bodyLimit: FORM_LIMIT_BYTES,
        schema: { hide: true, body: deletionFormSchema },
      },
      async (request, reply) =>
        sendDeletionPage(
          reply,
          await submitDeletionForm(context, request, request.body),
        ),
    );
  });
};
