import { type ErrorCode, errorSchema } from '@muhasabah/core';
import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

export type Failure = ErrorCode | 'unreachable' | 'bad_reply';

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure);
  }
}

export const getFailure = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : 'internal';

export type Http = <Reply>(
  request: AxiosRequestConfig & { token?: string | null },
  replySchema: v.GenericSchema<unknown, Reply>,
) => Promise<Reply>;

const TIMEOUT_MS = 15_000;

// Anything else, such as a hotel's login page, is not the server's confirmation.
export const noContentSchema = v.literal('');

interface HttpListeners {
  onServerTime(time: number): void;
  onTokenRefused(token: string): void;
}

export const createHttp = (baseURL: string, listeners: HttpListeners): Http => {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  return async ({ token, ...request }, replySchema) => {
    const { status, data, headers } = await client
      .request({
        ...request,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch(() => {
        // The original error carries the request, with the user's text and token.
        throw new ApiError('unreachable');
      });
    if (status >= 300) {
      const failure = v.is(errorSchema, data) ? data.error : 'unreachable';
      if (failure === 'unauthorized' && token) {
        listeners.onTokenRefused(token);
      }
      throw new ApiError(failure);
    }
    const reply = v.safeParse(replySchema, data);
    if (!reply.success) {
      throw new ApiError('bad_reply');
    }
    if (headers.date) {
      listeners.onServerTime(Date.parse(headers.date));
    }
    return reply.output;
  };
};
