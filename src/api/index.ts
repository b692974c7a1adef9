import { createAuthApi } from './auth';
import { createEncryptionApi } from './encryption';
import { createEntriesApi } from './entries';
import type { Http } from './http';
import { createOperatorApi } from './operator';
import { createReflectApi } from './reflect';

export const createApi = (http: Http) => ({
  auth: createAuthApi(http),
  encryption: createEncryptionApi(http),
  entries: createEntriesApi(http),
  operator: createOperatorApi(http),
  reflect: createReflectApi(http),
});

export type Api = ReturnType<typeof createApi>;
