import { LANGUAGES } from '@muhasabah/core';
import { sampleEntries } from '../../dev/samples/diary';
import { storedRows } from '../../dev/samples/storedRows';
import { toDraft } from '../../src/store/drafts/rules';
import { draftOpened } from '../../src/store/drafts/slice';
import { createPhone } from './phone';

/** A guest's phone. The same `seed` gives the same entries, newest first. */
export const launchSamplePhone = (
  count,
  { seed = 1, profile = {}, apiUrl = '' } = {},
) =>
  createPhone(
    apiUrl,
    storedRows({
      profile,
      entries: sampleEntries({
        count,
        seed,
        lastNight: '2027-01-06',
        languages: LANGUAGES,
      }),
    }),
  ).launch();

export const editEntry = (phone, entry, body) => {
  phone.dispatch(draftOpened(toDraft(entry)));
  return phone.saveAs(entry.id, body);
};

/** Newest first, without deleted entries. */
export const readBodies = async phone =>
  (await phone.diary())
    .filter(({ deleted }) => !deleted)
    .map(({ body }) => body);
