import { sampleEntries } from '../../../dev/samples/diary';
import { createSummaryState } from '../summaryState';

export const visitNightScreens = async ({
  phone,
  page,
  profile,
  visit,
  sentences,
}) => {
  const openAt = async (now, contents) => {
    await phone.erase();
    await phone.open({ profile, ...contents }, now);
  };
  const createEntries = (count, lastNight, seed = 1) =>
    sampleEntries({ count, lastNight, seed, languages: [profile.language] });
  const entries = createEntries(5, '2027-03-04');
  const toggleCheckbox = key =>
    page.getByRole('checkbox', { name: phone.t(key), exact: true }).click();

  await visit('sacred-night', () => openAt('2027-03-05T22:30', { entries }));
  await visit(
    'points',
    () => phone.row(phone.t('home.ofGoal', { count: 100 })).click(),
    'common.close',
  );
  await visit('by-hand', async () => {
    await phone.press('home.writeTonight');
    await toggleCheckbox('entry.allFive');
    await toggleCheckbox('entry.practices.fast');
  });

  await visit('sahur', () =>
    openAt('2027-03-06T04:45', { entries, usage: { '2027-03': 5 } }),
  );
  await visit('paywall', () => phone.press('home.start'));
  await phone.choose('Store billing', 'absent, as in a release');
  await phone.relaunch();
  await visit('free-sessions', () => phone.press('home.start'));

  await visit('eid', () =>
    openAt('2027-03-10T21:00', {
      entries: [1, 2].flatMap(seed => createEntries(1, '2027-03-10', seed)),
    }),
  );
  await visit('chooser', () => phone.press('home.view'));

  await openAt('2027-01-07T21:00', createSummaryState(profile.language));
  await visit('summary', () => phone.press('home.resume'));
  await visit('summary-deeds', () =>
    phone.field(phone.t('entry.intention')).fill(sentences[1]),
  );
  await visit('deed', () => phone.press('entry.addDeed'));
};
