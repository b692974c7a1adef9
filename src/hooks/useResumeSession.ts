import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { Session } from '../store/reflection/session';
import { resumeSession } from '../store/reflection/thunks';
import type { RootState } from '../store/types';
import { useAppDispatch } from './useStore';

/** Returns a handler that opens an unfinished chat where it was left: Chat, Summary or Support. */
export const useResumeSession = () => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();

  return ({ id, entryId, status }: Session) => {
    if (status === 'abandoned') {
      navigation.navigate('Support', { sessionId: id });
      return;
    }
    dispatch(resumeSession(id));
    navigation.navigate(store.getState().drafts[entryId] ? 'Summary' : 'Chat');
  };
};
