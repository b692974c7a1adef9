import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { identities, users } from '../db/schema';
import { withUserLock } from '../db/userLock';
import { decryptJson, encryptJson } from '../encryption/cipher';
import { getErrorTrace } from '../http/errors';
import { matchIdentity } from './accounts';
import type { Identity } from './identityTokens';

interface AppleToken {
  clientId: string;
  refreshToken: string;
}

const getTokenContext = (userId: string, subject: string) =>
  `apple-token:${userId}:${subject}`;

export const warnAboutMissingAppleKey = ({
  appleApi,
  log,
  settings,
}: Context): void => {
  if (settings.APPLE_CLIENT_IDS.length > 0 && !appleApi) {
    log.warn(
      'APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY are not set, so deleting an account revokes no Apple token.',
    );
  }
};

/** Logs a failure instead of rejecting: the identity token alone proves the sign-in. */
export const storeAppleToken = async (
  { appleApi, db, keyring, log }: Context,
  userId: string,
  identity: Identity,
  authorizationCode: string,
): Promise<void> => {
  if (!appleApi) {
    return;
  }
  try {
    const { clientId } = identity;
    const { subject, refreshToken } = await appleApi.exchangeCode(
      clientId,
      authorizationCode,
    );
    if (subject !== identity.subject) {
      log.warn('authorizationCode and identityToken have different subjects');
      return;
    }
    await withUserLock(db, userId, async (tx, user) => {
      const appleToken = encryptJson(
        await keyring.ensureCipher(tx, user),
        { clientId, refreshToken } satisfies AppleToken,
        getTokenContext(userId, subject),
      );
      await tx
        .update(identities)
        .set({ appleToken })
        .where(matchIdentity(identity));
    });
  } catch (error) {
    log.error({ failure: getErrorTrace(error) }, 'Apple token not stored');
  }
};

/** Logs a failure instead of rejecting, so that the account's deletion always continues. */
export const revokeAppleTokens = async (
  { appleApi, db, keyring, log }: Context,
  userId: string,
): Promise<void> => {
  if (!appleApi) {
    return;
  }
  const rows = await db
    .select({
      user: users,
      subject: identities.subject,
      appleToken: identities.appleToken,
    })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(eq(users.id, userId));

  const revocations = rows.map(async ({ user, subject, appleToken }) => {
    if (!appleToken) {
      return;
    }
    try {
      const token = decryptJson<AppleToken>(
        keyring.getCipher(user),
        appleToken,
        getTokenContext(userId, subject),
      );
      if (!token) {
        throw new Error('appleToken failed authentication');
      }
      await appleApi.revokeToken(token.clientId, token.refreshToken);
    } catch (error) {
      log.error({ failure: getErrorTrace(error) }, 'Apple token not revoked');
    }
  });
  await Promise.all(revocations);
};
