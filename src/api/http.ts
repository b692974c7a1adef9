import { type ErrorCode, type ErrorReason, errorSchema } from '@muhasabah/core';
import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Defaults to the current sign-in's token. Null sends none. */
    token?: string | null;
  }
}

export type Failure = ErrorCode | 'unreachable' | 'bad_reply';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    readonly reason?: ErrorReason,
  ) {
    super(failure);
  }
}

export const getFailure = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : 'internal';

export type Http = <Response>(
  request: AxiosRequestConfig,
  responseSchema: v.GenericSchema<unknown, Response>,
) => Promise<Response>;

const TIMEOUT_MS = 15_000;

// Anything else, such as a hotel's login page, is not the server's confirmation.
export const noContentSchema = v.literal('');

interface HttpHooks {
  getToken(): string | null;
  onServerTime(time: number): void;
  onTokenRefused(token: string): void;
}

export const createHttp = (baseURL: string, hooks: HttpHooks): Http => {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  client.interceptors.request.use(
    request => {
      const { token = hooks.getToken() } = request;
      if (token) {
        request.headers.setAuthorization(`Bearer ${token}`);
      }
      return { ...request, token };
    },
    null,
    // The token is read in the caller's tick, so it cannot be the next account's.
    { synchronous: true },
  );

  return async (request, responseSchema) => {
    const { status, data, headers, config } = await client
      .request(request)
      .catch(() => {
        // The original error carries the request, with the user's text and token.
        throw new ApiError('unreachable');
      });
    if (status >= 300) {
      if (!v.is(errorSchema, data)) {
        throw new ApiError('unreachable');
      }
      if (data.error === 'unauthorized' && config.token) {
        hooks.onTokenRefused(config.token);
      }
      throw new ApiError(data.error, data.reason);
    }
    const response = v.safeParse(responseSchema, data, { abortEarly: true });
    if (!response.success) {
      throw new ApiError('bad_reply');
    }
    if (headers.date) {
      hooks.onServerTime(Date.parse(headers.date));
    }
    return response.output;
  };
};
