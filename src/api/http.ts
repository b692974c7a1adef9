import { type ErrorCode, errorSchema } from '@muhasabah/core';
import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

export type Failure = ErrorCode | 'unreachable' | 'bad_reply';

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure);
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : 'internal';

export type Http = <Reply>(
  request: AxiosRequestConfig & { token?: string | null },
  replySchema: v.GenericSchema<unknown, Reply>,
) => Promise<Reply>;

const TIMEOUT_MS = 15_000;

export const createHttp = (baseURL: string): Http => {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  return async ({ token, ...request }, replySchema) => {
    const { status, data } = await client
      .request({
        ...request,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch(() => {
        // The original error carries the request, with the user's text and token.
        throw new ApiError('unreachable');
      });
    if (status >= 300) {
      throw new ApiError(v.is(errorSchema, data) ? data.error : 'unreachable');
    }
    const reply = v.safeParse(replySchema, data);
    if (!reply.success) {
      throw new ApiError('bad_reply');
    }
    return reply.output;
  };
};
