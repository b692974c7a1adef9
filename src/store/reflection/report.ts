import { clipText, LIMITS } from '@muhasabah/core';
import type { AsyncThunk } from '../types';

export const reportText =
  (text: string): AsyncThunk<unknown> =>
  (_, __, { api }) =>
    api.reflect.report(clipText(text, LIMITS.bodyLength));
