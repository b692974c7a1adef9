import { randomUUID } from 'node:crypto';
import { monthOf } from '@muhasabah/core';
import { getEntryKey } from '../../src/store/diary/keys';
import { toDraft } from '../../src/store/drafts/rules';
import { BLANK_DRAFT, draftOpened } from '../../src/store/drafts/slice';
import { deleteEntry } from '../../src/store/trash/thunks';

export const getTexts = entries =>
  entries
    .flatMap(entry => [entry, ...entry.otherVersions].map(({ body }) => body))
    .filter(Boolean);

export const readTexts = async phone => getTexts(await phone.diary());

export const writeEntry = async (phone, body, localDate = '2027-01-07') => {
  const id = randomUUID();
  phone.dispatch(
    draftOpened({
      ...BLANK_DRAFT,
      id,
      localDate,
      monthKey: monthOf(localDate),
      verse: { surah: 94, ayah: 5 },
    }),
  );
  await phone.saveAs(id, body);
};

export const editNewest = async (phone, body) => {
  const [entry] = await phone.diary();
  phone.dispatch(draftOpened(toDraft(entry)));
  await phone.saveAs(entry.id, body);
};

/** Resolves to the id of the item in Recently deleted. */
export const deleteNewest = async phone =>
  phone.dispatch(deleteEntry(getEntryKey((await phone.diary())[0])));

export const syncAll = async (...phones) => {
  for (const phone of phones) {
    expect(await phone.sync()).toBe(true);
  }
};
