import {
  type CodeAttempt,
  type CodeRequest,
  signInSchema,
  type SocialAttempt,
} from '@muhasabah/core';
import { type Http, noContentSchema } from './http';

export const authApi = (http: Http) => ({
  requestCode: (data: CodeRequest) =>
    http({ method: 'POST', url: '/auth/email/request', data }, noContentSchema),
  verifyCode: (data: CodeAttempt) =>
    http({ method: 'POST', url: '/auth/email/verify', data }, signInSchema),
  verifyIdentity: (data: SocialAttempt) =>
    http({ method: 'POST', url: '/auth/social', data }, signInSchema),
  signOut: (token: string) =>
    http(
      { method: 'POST', url: '/auth/sign-out', data: {}, token },
      noContentSchema,
    ),
  deleteAccount: (token: string | null) =>
    http({ method: 'DELETE', url: '/account', token }, noContentSchema),
});
