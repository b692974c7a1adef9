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
