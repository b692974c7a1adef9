import { EncryptionSetup } from '../components/encryption/EncryptionSetup';
import { EncryptionStatus } from '../components/encryption/EncryptionStatus';
import { UnlockForm } from '../components/encryption/UnlockForm';
import { useAppSelector } from '../hooks/useStore';
import { selectEncryptionState } from '../store/account/selectors';

const VIEWS = {
  off: EncryptionSetup,
  on: EncryptionStatus,
  locked: UnlockForm,
};

export const EncryptionScreen = () => {
  const CurrentView = VIEWS[useAppSelector(selectEncryptionState)];
  return <CurrentView />;
};
