import { addDays, type LocalDate } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useEntriesBetween } from '../../hooks/useEntries';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { getEntryKey } from '../../store/diary/keys';
import { startByHand } from '../../store/drafts/byHand';
import { Card, Row } from '../common';

const useIsUnwritten = (night: LocalDate) => {
  const { entries, isLoading } = useEntriesBetween(night);
  const hasDraft = useAppSelector(state =>
    Object.values(state.drafts).some(draft => draft.localDate === night),
  );
  return entries.length === 0 && !isLoading && !hasDraft;
};

export const WriteYourselfCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run } = useTask();
  const tonight = useAppSelector(state => state.device.tonight);
  const yesterday = addDays(tonight, -1);
  const offersTonight = useIsUnwritten(tonight);
  const offersYesterday = useIsUnwritten(yesterday);

  const handleWrite = (night: LocalDate) =>
    run(async () =>
      navigation.navigate('Entry', {
        entryKey: getEntryKey(await dispatch(startByHand(night))),
      }),
    );

  return (
    (offersTonight || offersYesterday) && (
      <Card variant="rows">
        {offersTonight && (
          <Row
            icon="feather"
            tone="teal"
            title={t('home.writeTonight')}
            detail={t('home.writeTonightText')}
            onPress={() => handleWrite(tonight)}
          />
        )}
        {offersYesterday && (
          <Row
            icon="history"
            tone="violet"
            title={t('home.writeYesterday')}
            detail={format.weekdayAndDate(yesterday)}
            onPress={() => handleWrite(yesterday)}
          />
        )}
      </Card>
    )
  );
};
