import { authApi } from './auth';
import { createEncryptionApi } from './encryption';
import { createEntriesApi } from './entries';
import type { Http } from './http';
import { createOperatorApi } from './operator';
import { reflectApi } from './reflect';

export const createApi = (http: Http) => ({
  auth: authApi(http),
  encryption: createEncryptionApi(http),
  entries: createEntriesApi(http),
  operator: createOperatorApi(http),
  reflect: reflectApi(http),
});

export type Api = ReturnType<typeof createApi>;
