import type { Provider } from '@muhasabah/core';

export interface IdentityProof {
  identityToken: string;
  /** As generated. The token holds its SHA-256. */
  nonce?: string;
  /** Apple only. The server exchanges it for the token that it revokes when the account is deleted. */
  authorizationCode?: string;
}

/** Opens the provider's own sheet. Null when the user cancels. */
export type ProveIdentity = () => Promise<IdentityProof | null>;

/** A provider that isn't configured is absent, and shows no button. */
export interface IdentityProviders {
  apple?: ProveIdentity;
  google?: ProveIdentity;
}

export interface ProviderButtonProps {
  provider: Provider;
  /** The accessible name. A native button draws its own title, in the system's language. */
  label: string;
  disabled: boolean;
  onPress: () => void;
}
