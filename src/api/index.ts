import type { Http } from './http';
import { reflectApi } from './reflect';

export const createApi = (http: Http) => ({
  reflect: reflectApi(http),
});

export type Api = ReturnType<typeof createApi>;
