import * as v from 'valibot';
import { LIMITS } from './limits';
import { textSchema } from './text';

export const reportSchema = v.object({ text: textSchema(LIMITS.bodyLength) });
