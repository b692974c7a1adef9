import * as v from 'valibot';
import type { Secrets } from '../../services/secrets';
import {
  type Account,
  accountSchema,
  accountSecretsSchema,
  GUEST_ACCOUNT,
} from '../account/slice';

/** The secrets, and enough of the account to recover it if the state row is damaged. */
const credentialsSchema = v.object({
  ...accountSecretsSchema.entries,
  ...v.pick(accountSchema, ['userId', 'label', 'identityHash', 'keyId'])
    .entries,
});
export type Credentials = v.InferOutput<typeof credentialsSchema>;

const valueSchema = v.pipe(v.string(), v.parseJson(), credentialsSchema);

const encodeCredentials = (account: Account) =>
  JSON.stringify(v.parse(credentialsSchema, account));

export const openKeychain = async (secrets: Secrets) => {
  // An unreadable keychain, as after a transfer to a new phone, only ends the sign-in.
  const value = await secrets.readValue().catch(() => null);
  const parsed = v.safeParse(valueSchema, value);
  let writtenValue = value ?? encodeCredentials(GUEST_ACCOUNT);
  let isReadable = value !== null;

  return {
    credentials: parsed.success ? parsed.output : undefined,
    writeCredentials: async (account: Account) => {
      const nextValue = encodeCredentials(account);
      // A value that could not be read may be readable at the next launch, so only a token replaces it.
      if (nextValue !== writtenValue && (isReadable || account.token)) {
        await secrets.writeValue(nextValue);
        writtenValue = nextValue;
        isReadable = true;
      }
    },
  };
};
