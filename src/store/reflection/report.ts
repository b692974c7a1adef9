import { LIMITS, truncateText } from '@muhasabah/core';
import type { AsyncThunk } from '../types';

export const reportText =
  (text: string): AsyncThunk<unknown> =>
  (_, __, { api }) =>
    api.reflect.report(truncateText(text, LIMITS.bodyLength));
