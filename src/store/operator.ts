import type { Operator } from '@muhasabah/core';
import type { AsyncThunk } from './types';

export const fetchOperator =
  (): AsyncThunk<Operator> =>
  (_dispatch, _getState, { api }) =>
    api.operator.getOperator();
