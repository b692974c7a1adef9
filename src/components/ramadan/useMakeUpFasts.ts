import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  makeUpFastAdded,
  makeUpFastRemoved,
  selectFastsOwed,
} from '../../store/observance';

export const useMakeUpFasts = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tonight = useAppSelector(state => state.device.tonight);
  const owedCount = useAppSelector(selectFastsOwed);
  const hasMissedFasts = useAppSelector(
    state => state.observance.missedFasts.length > 0,
  );

  return {
    owedCount,
    status:
      owedCount > 0
        ? t('ramadan.makeUp.owed', { count: owedCount })
        : t(`ramadan.makeUp.${hasMissedFasts ? 'allDone' : 'offer'}`),
    /** Returns a function that undoes it. */
    addMakeUpFast: () => {
      const id = newId();
      dispatch(makeUpFastAdded({ id, localDate: tonight }));
      return () => dispatch(makeUpFastRemoved(id));
    },
  };
};
