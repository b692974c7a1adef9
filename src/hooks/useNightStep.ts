import { getNightStep, type LocalDate } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { selectSessionsLeft } from '../store/billing';
import { selectResumableSession } from '../store/reflection/selectors';
import { startSession } from '../store/reflection/thunks';
import { useNight } from './useNight';
import { useResumeSession } from './useResumeSession';
import { useAppDispatch, useAppSelector } from './useStore';

export const useNightStep = (night: LocalDate) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const resumeSession = useResumeSession();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const sessionsLeft = useAppSelector(selectSessionsLeft);
  const session = useAppSelector(state => selectResumableSession(state, night));
  const nightState = useNight(night);

  const step = getNightStep(nightState, {
    hasUnfinishedSession: session !== undefined,
    isOnline,
    sessionsLeft,
  });

  const openReflection = () => {
    if (session) {
      resumeSession(session);
    } else if (step === 'limitReached') {
      navigation.navigate('Paywall');
    } else if (step === 'start') {
      dispatch(startSession(night));
      navigation.navigate('Chat');
    }
  };

  return { ...nightState, step, sessionsLeft, openReflection };
};
