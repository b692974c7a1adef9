import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { type Report, sumNights } from '../../store/diary/report';
import { EmptyState } from '../common';
import { CategoryChart } from './CategoryChart';
import { Figures } from './Figures';
import { PointsChart } from './PointsChart';

/** The foot of the pager's card. */
export const ReportFigures = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nightCount, points } = sumNights(report, report.period);
  return (
    nightCount > 0 && (
      <View style={styles.figures}>
        <Figures
          figures={[
            { label: t('lookBack.nights'), value: nightCount },
            { label: t('lookBack.deeds'), value: report.deeds.length },
            { label: t('entry.deedPoints'), value: points },
          ]}
        />
      </View>
    )
  );
};

export const ReportCards = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const { nightCount, points } = sumNights(report, report.period);
  if (nightCount === 0) {
    return <EmptyState icon="chart-box-outline" text={t('lookBack.empty')} />;
  }
  return (
    <>
      {points > 0 && <PointsChart report={report} />}
      {report.deeds.length > 0 && <CategoryChart deeds={report.deeds} />}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  figures: {
    margin: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
