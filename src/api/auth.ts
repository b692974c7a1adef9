import {
  type CodeAttempt,
  type CodeRequest,
  signInSchema,
  type SocialAttempt,
} from '@muhasabah/core';
import { type Http, noContentSchema } from './http';

// A sign-in attempt sends no token, so that its 401 cannot end the current sign-in.
export const createAuthApi = (http: Http) => ({
  requestCode: (data: CodeRequest) =>
    http(
      { method: 'POST', url: '/auth/email/request', data, token: null },
      noContentSchema,
    ),
  verifyCode: (data: CodeAttempt) =>
    http(
      { method: 'POST', url: '/auth/email/verify', data, token: null },
      signInSchema,
    ),
  verifyIdentity: (data: SocialAttempt) =>
    http(
      { method: 'POST', url: '/auth/social', data, token: null },
      signInSchema,
    ),
  signOut: (token: string) =>
    http(
      { method: 'POST', url: '/auth/sign-out', data: {}, token },
      noContentSchema,
    ),
  deleteAccount: () =>
    http({ method: 'DELETE', url: '/account' }, noContentSchema),
});
