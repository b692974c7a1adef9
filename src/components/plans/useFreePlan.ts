import { monthAfter } from '@muhasabah/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useHomeNight } from '../../hooks/useHomeNight';
import { useNight } from '../../hooks/useNight';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { getEntryKey } from '../../store/diary/keys';
import { startByHand } from '../../store/drafts/byHand';

/** What costs nothing: the sessions that return next month, and writing Home's night by hand. */
export const useFreePlan = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run } = useTask();
  const month = useAppSelector(state => state.device.month);
  const { night } = useHomeNight();

  // The editor replaces the Paywall, so that Save does not return to it.
  const openEditor = async () => {
    const entryKey = getEntryKey(await dispatch(startByHand(night)));
    navigation.dispatch(StackActions.replace('Entry', { entryKey }));
  };

  return {
    renewalText: t('plans.freeReturns', {
      date: format.date(`${monthAfter(month)}-01`),
    }),
    allowsWriting: useNight(night).allowsWriting,
    writeByHand: () => run(openEditor),
  };
};
