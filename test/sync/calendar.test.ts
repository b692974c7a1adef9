import { addHijriCorrection, getHijriDate } from '@muhasabah/core';
import { excuseToggled, missedFastToggled } from '../../src/store/observance';
import { profileChanged } from '../../src/store/profile';
import { setUpBackend } from './backend';

const { fetchPage, signInTwoPhones } = setUpBackend();

test("one phone's correction does not apply to the country that another phone chose", async () => {
  const [first, second] = await signInTwoPhones(0);
  const hijriCorrections = addHijriCorrection([], {
    countryCode: 'MY',
    chosenOn: '2027-01-07',
    days: 1,
  });
  first.dispatch(profileChanged({ hijriCorrections }));
  second.dispatch(profileChanged({ countryCode: 'SA' }));
  await first.sync();
  await second.sync();

  const { profile } = second.state();
  expect(profile).toMatchObject({ countryCode: 'SA', hijriCorrections });
  expect(getHijriDate(profile, '2027-03-09')).toEqual({
    year: 1448,
    month: 10,
    day: 1,
  });
});

test('excused nights and missed fasts do not reach the account', async () => {
  const [phone] = await signInTwoPhones(1);
  const { entries, preferences } = await fetchPage(phone);
  expect(preferences).toBeTruthy();

  phone.dispatch(excuseToggled('2027-01-06'));
  phone.dispatch(missedFastToggled({ year: 1447, day: 5 }));
  await phone.sync();
  const page = await fetchPage(phone);
  expect([page.entries, page.preferences]).toEqual([entries, preferences]);
});
