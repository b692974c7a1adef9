import {
  codeSchema,
  emailSchema,
  ERROR_STATUS,
  type ErrorCode,
} from '@muhasabah/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { findUserIdByEmail } from '../auth/accounts';
import { deleteAccount } from '../auth/deletion';
import { redeemEmailCode, sendEmailCode } from '../auth/emailCodes';
import type { Context } from '../context';
import { reportError } from '../http/errors';
import type { DeletionStep } from './deletionPage';
import { getLanguage } from './layout';
import type { PageTexts } from './texts/en';

/** The fields as typed. The first step sends no `code`. */
export const deletionFormSchema = v.object({
  email: v.string(),
  code: v.optional(v.string()),
});
type DeletionForm = v.InferOutput<typeof deletionFormSchema>;

type FormError = keyof PageTexts['deletion']['errors'];

export interface DeletionState {
  step: DeletionStep;
  email?: string;
  error?: FormError;
  status?: number;
}

const FORM_ERRORS: Partial<Record<ErrorCode, FormError>> = {
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
};

export const reportFormError = (
  request: FastifyRequest,
  error: FastifyError,
): Pick<DeletionState, 'error' | 'status'> => {
  const code = reportError(request.log, error);
  return { error: FORM_ERRORS[code] ?? 'failed', status: ERROR_STATUS[code] };
};

const submitEmail = async (
  context: Context,
  request: FastifyRequest,
  email: string,
): Promise<DeletionState> => {
  const language = getLanguage(request);
  await sendEmailCode(context, 'deletion', { email, language }, request.ip);
  return { step: 'code', email };
};

const submitCode = async (
  context: Context,
  { ip }: FastifyRequest,
  email: string,
  typedCode: string,
): Promise<DeletionState> => {
  const code = v.safeParse(codeSchema, typedCode);
  if (!code.success) {
    return { step: 'code', email, error: 'codeInvalid', status: 400 };
  }
  const attempt = { email, code: code.output };
  if (!(await redeemEmailCode(context, 'deletion', attempt, ip))) {
    return { step: 'code', email, error: 'codeRefused', status: 400 };
  }
  // Only the owner of the address learns whether it has an account.
  const userId = await findUserIdByEmail(context.db, email);
  if (!userId) {
    return { step: 'notFound' };
  }
  await deleteAccount(context, userId);
  return { step: 'deleted' };
};

export const submitDeletionForm = async (
  context: Context,
  request: FastifyRequest,
  form: DeletionForm,
): Promise<DeletionState> => {
  const address = v.safeParse(emailSchema, form.email);
  if (!address.success) {
    return {
      step: 'email',
      email: form.email,
      error: 'emailInvalid',
      status: 400,
    };
  }
  const email = address.output;
  try {
    return form.code === undefined
      ? await submitEmail(context, request, email)
      : await submitCode(context, request, email, form.code);
  } catch (error) {
    const failure = reportFormError(request, error as FastifyError);
    // A reload or a double tap is rate limited, but the code that it has already sent still works.
    const hasCode = form.code !== undefined || failure.error === 'rateLimited';
    return { step: hasCode ? 'code' : 'email', email, ...failure };
  }
};
