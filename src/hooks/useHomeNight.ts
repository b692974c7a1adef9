import { addDays, isMorningHour, type LocalDate } from '@muhasabah/core';
import { nightChosen } from '../store/device';
import { useLastPresent } from './useLastPresent';
import { useNight } from './useNight';
import { useAppDispatch, useAppSelector } from './useStore';

/** The night that Home shows: tonight, or in the morning an empty last night. */
export const useHomeNight = () => {
  const dispatch = useAppDispatch();
  const { tonight, hour, chosenNight } = useAppSelector(state => state.device);
  const lastNight = addDays(tonight, -1);
  const lastNightState = useNight(lastNight);
  const isTonightEmpty = useNight(tonight).allowsWriting;

  // The choice outlasts Save, so that last night's ring is seen to fill.
  const isEmpty = lastNightState.allowsWriting && !lastNightState.isLoading;
  const wasEmpty = useLastPresent(isEmpty ? lastNight : null) === lastNight;
  const offersLastNight = isMorningHour(hour) && wasEmpty;

  const prefersLastNight = chosenNight
    ? chosenNight === lastNight
    : isTonightEmpty;
  return {
    night: offersLastNight && prefersLastNight ? lastNight : tonight,
    offersLastNight,
    chooseNight: (night: LocalDate) => dispatch(nightChosen(night)),
  };
};
