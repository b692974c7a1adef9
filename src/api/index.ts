import { authApi } from './auth';
import { entriesApi } from './entries';
import type { Http } from './http';
import { reflectApi } from './reflect';

export const createApi = (http: Http) => ({
  auth: authApi(http),
  entries: entriesApi(http),
  reflect: reflectApi(http),
});

export type Api = ReturnType<typeof createApi>;
