import {
  getHijriDate,
  getHijriMonthRange,
  isSameFast,
  listDates,
  type LocalDate,
  RAMADAN,
} from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  makeUpFastRemoved,
  missedFastToggled,
  selectIsExcused,
} from '../../store/observance';
import { formatRange } from '../../utils/periods';
import { RangeGrid } from '../calendar/RangeGrid';
import { Button, Icon, Sheet, Tappable, Text } from '../common';
import { PrivateRecordNote } from './ExcusedSwitch';
import { useMakeUpFasts } from './useMakeUpFasts';

const FastCell = ({ date }: { date: LocalDate }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const hijri = useHijri();
  const dispatch = useAppDispatch();
  const { year, day } = getHijriDate(useProfile().profile, date);
  const isFuture = useAppSelector(state => date > state.device.today);
  const isExcused = useAppSelector(
    state => !isFuture && selectIsExcused(state, date),
  );
  const isMissed = useAppSelector(state =>
    state.observance.missedFasts.some(fast => isSameFast(fast, { year, day })),
  );
  const label = [
    hijri.dayAndMonth(date),
    format.weekdayAndDate(date),
    ...(isExcused ? [t('ramadan.excused')] : []),
  ].join(', ');

  return (
    <Tappable
      role="checkbox"
      aria-checked={isMissed}
      aria-label={label}
      disabled={isFuture && !isMissed}
      onPress={() => dispatch(missedFastToggled({ year, day }))}
    >
      <View style={[styles.cell, isMissed && styles.missed]}>
        <Text
          size="detail"
          weight={isMissed ? 'bold' : 'regular'}
          tone={isMissed ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {format.digits(day)}
        </Text>
        {isExcused && (
          <Icon name="leaf" tone={isMissed ? 'onBrand' : 'teal'} size={12} />
        )}
      </View>
    </Tappable>
  );
};

const MakeUpControls = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { owedCount, status, addMakeUpFast } = useMakeUpFasts();
  const { missedFasts, makeUpFasts } = useAppSelector(
    state => state.observance,
  );
  const lastManual = makeUpFasts
    .filter(({ source }) => source === 'manual')
    .at(-1);
  const total = missedFasts.length - owedCount;

  return (
    <>
      <View aria-live="polite">
        <Text weight="bold">{status}</Text>
        <Text size="detail" tone="secondary">
          {`${t('ramadan.makeUp.madeUp', { total })}\n${t('ramadan.makeUp.fromEntries')}`}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label={t('ramadan.makeUp.undoOne')}
          disabled={!lastManual || total === 0}
          onPress={() => dispatch(makeUpFastRemoved(lastManual!.id))}
          style={styles.button}
        />
        <Button
          size="small"
          label={t('ramadan.makeUp.oneDone')}
          disabled={owedCount === 0}
          onPress={addMakeUpFast}
          style={styles.button}
        />
      </View>
    </>
  );
};

interface MissedFastsSheetProps {
  hijriYear: number;
  onClose: () => void;
}

export const MissedFastsSheet = ({
  hijriYear,
  onClose,
}: MissedFastsSheetProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const hijri = useHijri();
  const range = getHijriMonthRange(useProfile().profile, {
    year: hijriYear,
    month: RAMADAN,
  });
  const hasExcusedDay = useAppSelector(state =>
    listDates(range).some(date => selectIsExcused(state, date)),
  );
  return (
    <Sheet title={t('ramadan.makeUp.title')} onClose={onClose}>
      <View>
        <Text size="detail">{t('ramadan.makeUp.choose')}</Text>
        <Text size="caption" tone="gold">
          {format.joinParts([
            hijri.monthAndYear(range.from),
            formatRange(range, format.dayAndMonth),
          ])}
        </Text>
        <RangeGrid range={range} renderDay={date => <FastCell date={date} />} />
        {hasExcusedDay && (
          <View aria-hidden style={styles.legend}>
            <Icon name="leaf" tone="teal" size={12} />
            <Text size="caption" tone="secondary">
              {t('ramadan.excused')}
            </Text>
          </View>
        )}
      </View>
      <MakeUpControls />
      <PrivateRecordNote />
    </Sheet>
  );
};

const useStyles = themedStyles(colors => ({
  cell: {
    minHeight: TOUCH_TARGET - 4,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  missed: { backgroundColor: colors.brand },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACE.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
}));
