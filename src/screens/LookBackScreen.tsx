import { getLatestRamadanYear, type LocalDate } from '@muhasabah/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthHeatMap, NightHeatMap } from '../components/charts/HeatMap';
import { PeriodPager } from '../components/charts/PeriodPager';
import { ReportCards, ReportFigures } from '../components/charts/ReportCards';
import {
  Chip,
  ChipGroup,
  Header,
  Loading,
  Notice,
  Screen,
} from '../components/common';
import { LastYearCard } from '../components/diary/LastYearCard';
import { RamadanLink } from '../components/ramadan/RamadanLink';
import { SPACE } from '../constants/theme';
import { useProfile } from '../hooks/useProfile';
import { useReport } from '../hooks/useReport';
import { useAppSelector } from '../hooks/useStore';
import { selectHasRamadan } from '../store/diary/ramadan';
import { getPeriod, PERIOD_KINDS, type PeriodKind } from '../utils/periods';

export const LookBackScreen = () => {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const tonight = useAppSelector(state => state.device.tonight);
  const [kind, setKind] = useState<PeriodKind>('month');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? tonight;
  const period = useMemo(
    () => getPeriod(kind, date, profile),
    [date, kind, profile],
  );
  const { report, hasFailed, retry } = useReport(period);
  const showsReport = report !== undefined && !profile.quietMode;

  const ramadanYear = getLatestRamadanYear(
    profile,
    period.to < tonight ? period.to : tonight,
  );
  const hasRamadan = useAppSelector(state =>
    selectHasRamadan(state, ramadanYear),
  );

  const handleOpenMonth = (firstDate: LocalDate) => {
    setKind('month');
    setChosenDate(firstDate);
  };

  return (
    <Screen header={<Header title={t('lookBack.title')} />}>
      <LastYearCard />
      <ChipGroup
        role="radiogroup"
        aria-label={t('lookBack.period')}
        style={styles.kinds}
      >
        {PERIOD_KINDS.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={t(`lookBack.periods.${choice}`)}
            checked={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </ChipGroup>
      <PeriodPager period={period} onChangeDate={setChosenDate}>
        {kind === 'year' ? (
          <MonthHeatMap
            period={period}
            report={report}
            onOpenMonth={handleOpenMonth}
          />
        ) : (
          <NightHeatMap period={period} report={report} />
        )}
        {showsReport && <ReportFigures report={report} />}
      </PeriodPager>
      {hasRamadan && <RamadanLink hijriYear={ramadanYear} />}
      {hasFailed && (
        <Notice
          variant="error"
          text={t('common.failed')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      )}
      {!report && !hasFailed && <Loading />}
      {showsReport && <ReportCards report={report} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  kinds: {
    justifyContent: 'center',
    gap: SPACE.xs,
    marginHorizontal: -SPACE.sm,
  },
});
