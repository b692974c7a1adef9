import { getNightStep } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { selectSessionsLeft } from '../store/billing';
import { getEntryKey } from '../store/diary/keys';
import { hasUserWords } from '../store/reflection/session';
import { startSession } from '../store/reflection/thunks';
import { useNight } from './useNight';
import { useAppDispatch, useAppSelector } from './useStore';
import { useSummaryDraft } from './useSummaryDraft';

export const useTonight = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tonight, isOnline } = useAppSelector(state => state.device);
  const sessionsLeft = useAppSelector(selectSessionsLeft);
  const hasUnfinishedSession = useAppSelector(
    ({ reflection: { session } }) => session !== null && hasUserWords(session),
  );
  const summary = useSummaryDraft();
  const night = useNight(tonight);
  const [entry] = night.ownEntries;

  const step = getNightStep(night, {
    hasUnfinishedSession,
    isOnline,
    sessionsLeft,
  });

  const takeStep = () => {
    if (step === 'resume') {
      navigation.navigate(summary ? 'Summary' : 'Chat');
    } else if (entry) {
      navigation.navigate('Entry', { entryKey: getEntryKey(entry) });
    } else if (step === 'limitReached') {
      navigation.navigate('Paywall');
    } else if (step === 'start') {
      dispatch(startSession());
      navigation.navigate('Chat');
    }
  };

  return { step, takeStep, sessionsLeft, points: night.totalPoints };
};
