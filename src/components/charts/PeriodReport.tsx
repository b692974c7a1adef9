import { addDays, getFirstWeekday } from '@muhasabah/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useLoaded } from '../../hooks/useLoaded';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { reportOn } from '../../store/diary/report';
import { type Period, PERIODS, spanOf } from '../../utils/periods';
import type { Progress } from '../../utils/steps';
import { Chip, ChipGroup, IconButton, ProgressBar, Text } from '../common';
import { ReportCards } from './ReportCards';

export const PeriodReport = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const tonight = useAppSelector(state => state.device.tonight);
  const revision = useAppSelector(state => state.diary.revision);
  const firstWeekday = useAppSelector(state =>
    getFirstWeekday(state.profile.countryCode),
  );
  const [{ period, date }, setShown] = useState({
    period: 'week' as Period,
    date: tonight,
  });

  const span = useMemo(
    () => spanOf(period, date, firstWeekday),
    [date, firstWeekday, period],
  );
  const {
    value: report,
    status,
    progress,
  } = useLoaded(
    useCallback(
      (onProgress: Progress) => dispatch(reportOn(span, onProgress)),
      [dispatch, span],
    ),
    revision,
  );

  const titles = {
    week: `${format.dayAndMonth(span.from)} – ${format.dayAndMonth(span.to)}`,
    month: format.monthAndYear(date),
    year: format.digits(date.slice(0, 4)),
  };

  return (
    <>
      <ChipGroup
        role="radiogroup"
        aria-label={t('lookBack.period')}
        style={styles.periods}
      >
        {PERIODS.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={t(`lookBack.periods.${choice}`)}
            checked={choice === period}
            onPress={() => setShown({ period: choice, date: tonight })}
          />
        ))}
      </ChipGroup>
      <View style={styles.span}>
        <IconButton
          icon="chevron-left"
          label={t('lookBack.earlier')}
          onPress={() => setShown({ period, date: addDays(span.from, -1) })}
        />
        <View style={styles.title}>
          <Text role="heading" aria-level={2} weight="bold" centered>
            {titles[period]}
          </Text>
          {status === 'loading' && progress > 0 && progress < 1 && (
            <ProgressBar progress={progress} />
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('lookBack.later')}
          disabled={span.to >= tonight}
          onPress={() => setShown({ period, date: addDays(span.to, 1) })}
        />
      </View>
      {report && <ReportCards report={report} />}
    </>
  );
};

const styles = StyleSheet.create({
  periods: { justifyContent: 'center' },
  span: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
