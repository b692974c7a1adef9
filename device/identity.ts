import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type {
  IdentityProviders,
  ProveIdentity,
} from '../src/services/identity';
import { withSystemDialog } from './appState';
import type { BuildSettings } from './buildSettings';

const requireToken = (identityToken: string | null) => {
  if (!identityToken) {
    throw new Error('The provider sent no identity token.');
  }
  return identityToken;
};

const proveWithApple: ProveIdentity = async () => {
  try {
    // The library makes the nonce, and hands Apple its SHA-256.
    const { identityToken, nonce, authorizationCode } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    return {
      identityToken: requireToken(identityToken),
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
};

const proveWithGoogle =
  (settings: BuildSettings): ProveIdentity =>
  async () => {
    GoogleSignin.configure({
      webClientId: settings.GOOGLE_WEB_CLIENT_ID,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    });
    await GoogleSignin.hasPlayServices();
    const response = await withSystemDialog(() => GoogleSignin.signIn());
    if (response.type === 'cancelled') {
      return null;
    }
    // Otherwise the next sign-in on this phone would take the same account without asking.
    await GoogleSignin.signOut();
    return { identityToken: requireToken(response.data.idToken) };
  };

export const createIdentityProviders = (
  settings: BuildSettings,
): IdentityProviders => {
  const isIos = Platform.OS === 'ios';
  const hasApple = isIos && settings.APPLE_SIGN_IN === 'on';
  // App Review guideline 4.8 refuses Google on iOS unless Apple is offered too.
  const hasGoogle =
    settings.GOOGLE_WEB_CLIENT_ID &&
    (!isIos || (hasApple && settings.GOOGLE_IOS_CLIENT_ID));
  return {
    ...(hasApple && { apple: proveWithApple }),
    ...(hasGoogle && { google: proveWithGoogle(settings) }),
  };
};
