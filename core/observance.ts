import * as v from 'valibot';
import { localDateSchema } from './dates';

/** Stays on the phone and in its backups. It is never sent to the account. */
export const observanceSchema = v.object({
  /** Both dates are included. `to` is null while the period lasts. */
  excusedPeriods: v.array(
    v.object({ from: localDateSchema, to: v.nullable(localDateSchema) }),
  ),
});
export type Observance = v.InferOutput<typeof observanceSchema>;
