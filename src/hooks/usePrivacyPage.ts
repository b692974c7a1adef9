import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from './useStore';

/** Returns a function that opens the server's privacy page, optionally at a `#fragment`. */
export const usePrivacyPage = () => {
  const { apiUrl } = useServices();
  const language = useAppSelector(state => state.profile.language);
  return (fragment = '') =>
    Linking.openURL(`${apiUrl}/privacy?language=${language}${fragment}`);
};
