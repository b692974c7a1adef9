export const lookBack = {
  title: 'Looking back',
  lastYear: 'This night, a Hijri year ago',
  period: 'Period',
  periods: {
    week: 'Week',
    month: 'Month',
    hijriMonth: 'Hijri month',
    year: 'Year',
  },
  nights: 'Nights',
  deeds: 'Deeds',
  byCategory: 'Deeds by category',
  empty: 'No entries in this period.',
  earlier: 'Earlier',
  later: 'Later',
};
