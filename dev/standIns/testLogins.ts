import type { Provider } from '@muhasabah/core';
import type { IdentityProviders } from '../../src/services/identity';

/** Signs in with tokens from the dev server's local issuer. */
export const testLogins = (apiUrl: string): IdentityProviders => {
  const proveWith = (provider: Provider) => async () =>
    (await fetch(`${apiUrl}/dev/identity/${provider}`)).json();
  return { apple: proveWith('apple'), google: proveWith('google') };
};
