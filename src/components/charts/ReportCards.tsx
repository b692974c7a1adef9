import { useTranslation } from 'react-i18next';
import { type Report, sumNights } from '../../store/diary/report';
import { Card, EmptyState } from '../common';
import { CategoryChart } from './CategoryChart';
import { Figures } from './Figures';
import { PointsChart } from './PointsChart';

export const ReportCards = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const { nightCount, points } = sumNights(report, report.period);
  if (nightCount === 0) {
    return <EmptyState icon="chart-box-outline" text={t('lookBack.empty')} />;
  }
  return (
    <>
      <Card>
        <Figures
          figures={[
            { label: t('lookBack.nights'), value: nightCount },
            { label: t('lookBack.deeds'), value: report.deeds.length },
            { label: t('entry.deedPoints'), value: points },
          ]}
        />
      </Card>
      {points > 0 && <PointsChart report={report} />}
      {report.deeds.length > 0 && <CategoryChart deeds={report.deeds} />}
    </>
  );
};
