import { operatorSchema } from '@muhasabah/core';
import type { Http } from './http';

export const createOperatorApi = (http: Http) => ({
  getOperator: () => http({ url: '/operator', token: null }, operatorSchema),
});
