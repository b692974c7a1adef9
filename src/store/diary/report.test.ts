import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { getPeriod, splitPeriod } from '../../utils/periods';
import { createReport, sumNights } from './report';

const loadReport = async (entries, kind, date) => {
  const phone = await createPhone('', storedRows({ entries })).launch();
  const period = getPeriod(kind, date, phone.state().profile);
  return phone.dispatch(createReport(period, () => {}));
};

const createEntries = (...overrides) =>
  sampleEntries({ count: overrides.length, lastNight: '2027-01-06' }).map(
    (entry, index) => ({
      ...entry,
      localDate: '2027-01-06',
      ...overrides[index],
    }),
  );

test.each([
  ['two entries', [{ totalPoints: 30 }, { totalPoints: 20 }], 50],
  ['an imported entry', [{ imported: true, totalPoints: 0, deeds: [] }], 0],
  ['a deleted entry', [{ deleted: true }], undefined],
])('the points of a night with %s', async (_, overrides, points) => {
  const report = await loadReport(
    createEntries(...overrides),
    'month',
    '2027-01-06',
  );
  expect(report.nightPoints['2027-01-06']).toBe(points);
});

describe('with an entry on every night', () => {
  const entries = sampleEntries({ count: 400, lastNight: '2027-01-06' });

  test.each([
    ['week', '2026-02-23', 7],
    ['month', '2026-03-01', 31],
    ['hijriMonth', '2026-02-19', 30],
    ['year', '2026-01-01', 365],
  ])(
    'the %s of 1 March 2026 starts on %s and has %i nights',
    async (kind, from, nightCount) => {
      const report = await loadReport(entries, kind, '2026-03-01');
      expect(report.period.from).toBe(from);
      expect(sumNights(report, report.period).nightCount).toBe(nightCount);
    },
  );

  test("a year's months add up to the points of its entries", async () => {
    const report = await loadReport(entries, 'year', '2026-03-01');
    const expectedPoints = entries
      .filter(entry => entry.localDate.startsWith('2026'))
      .reduce((total, entry) => total + entry.totalPoints, 0);
    expect(
      splitPeriod(report.period).reduce(
        (total, month) => total + sumNights(report, month).points,
        0,
      ),
    ).toBe(expectedPoints);
  });
});
