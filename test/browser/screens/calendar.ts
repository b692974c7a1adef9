import { createSampleRamadan } from '../../../dev/samples/ramadan';

const OBSERVANCE = {
  excusedPeriods: [{ from: '2027-02-21', to: '2027-02-26' }],
  missedFasts: [14, 15, 16, 17, 18].map(day => ({ year: 1448, day })),
};

export const visitCalendarScreens = async ({
  phone,
  page,
  profile,
  visit,
  pressRow,
}) => {
  const choosePeriod = kind =>
    page
      .getByRole('radio', {
        name: phone.t(`lookBack.periods.${kind}`),
        exact: true,
      })
      .click();
  const scrollTo = key =>
    phone.text(phone.t(key)).last().scrollIntoViewIfNeeded();
  const entries = createSampleRamadan(profile.language);

  await phone.open(
    { profile, entries, observance: OBSERVANCE },
    '2027-02-27T21:00',
  );
  await visit('calendar', () => phone.openTab('calendar'));
  await visit(
    'sacred-date',
    () => pressRow('calendar.names.laylatulQadr'),
    'common.close',
  );
  await visit(
    'calendar-settings',
    () => phone.press('calendar.settings'),
    'common.close',
  );
  await visit('month', () => phone.press('calendar.monthView'));

  await phone.setClock('2027-03-10T13:00');
  await phone.choose('Notification permission', 'denied');
  await phone.relaunch();
  await visit('eid-cards', () => scrollTo('reminder.blockedText'));
  await visit('ramadan', () => pressRow('ramadan.title'));
  await visit('ramadan-end', () => scrollTo('ramadan.makeUp.oneDone'));
  await visit(
    'missed-fasts',
    () => pressRow('ramadan.makeUp.noHurry'),
    'common.close',
  );
  await phone.press('common.back');

  await phone.openTab('diary');
  await phone.press('lookBack.title');
  await choosePeriod('hijriMonth');
  await visit('looking-back', () => phone.press('lookBack.earlier'));
  await visit('report', () => scrollTo('lookBack.byCategory'));
  await visit('year', () => choosePeriod('year'));
};
