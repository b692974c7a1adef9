import { Button } from '../../src/components/common';
import type { ProviderButtonProps } from '../../src/services/identity';

/** Stands in for a provider's native button. */
export const TestLoginButton = ({
  provider,
  ...props
}: ProviderButtonProps) => (
  <Button variant="secondary" icon={provider} {...props} />
);
