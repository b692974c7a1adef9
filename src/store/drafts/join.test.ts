import { randomUUID } from 'node:crypto';
import { createPhone } from '../../../test/support/phone';
import { startTestServer } from '../../../test/support/server';
import { createStandardDeed } from '../../utils/standardDeeds';
import { selectSessionsLeft } from '../billing';
import { getEntryKey } from '../diary/keys';
import { setFavourite } from '../diary/thunks';
import { selectNightState } from '../nights';
import { startByHand } from './byHand';
import { toggleDeeds } from './deeds';
import { joinIntoDraft, openJoinedDraft } from './join';
import { toDraft } from './rules';
import { draftChanged, draftDropped, draftOpened } from './slice';
import { createSummaryDraft, switchBody } from './summary';
import { saveDraft } from './thunks';

const NIGHT = '2027-01-07';
const FAJR = createStandardDeed('fajr', 'en');

const getEntries = phone => selectNightState(phone.state(), NIGHT).entries;

/** A phone with a saved hand-written entry, and an unsaved Summary of the same night. */
const launchWithSummary = async () => {
  const phone = await createPhone(server.url).launch();
  const draft = await phone.dispatch(startByHand(NIGHT));
  phone.dispatch(
    draftChanged({
      id: draft.id,
      intention: 'Call home',
      ...toggleDeeds(draft, [FAJR, createStandardDeed('quran', 'en')]),
    }),
  );
  await phone.saveAs(draft.id, 'By hand.');

  const summary = createSummaryDraft(
    {
      id: randomUUID(),
      sessionId: randomUUID(),
      localDate: NIGHT,
      monthKey: '2027-01',
    },
    {
      deeds: [
        { ...FAJR, description: 'Fajr at the mosque', quote: 'fajr' },
        createStandardDeed('sadaqah', 'en'),
      ],
      diary: 'By the AI.',
      verse: { surah: 94, ayah: 5 },
    },
    ['My reply.'],
  );
  phone.dispatch(draftOpened(summary));
  return { phone, summary };
};

const launchWithTwoEntries = async () => {
  const { phone, summary } = await launchWithSummary();
  await phone.dispatch(saveDraft(summary.id));
  return phone;
};

const openJoin = phone => phone.dispatch(openJoinedDraft(getEntries(phone))).id;
const saveJoin = phone => phone.dispatch(saveDraft(openJoin(phone)));

const editEntry = (phone, entry, body) => {
  phone.dispatch(draftOpened(toDraft(entry)));
  return phone.saveAs(entry.id, body);
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('joining into a Summary keeps every text and deed, and counts a prayer once', async () => {
  const { phone, summary } = await launchWithSummary();
  phone.dispatch(joinIntoDraft(summary, getEntries(phone)));
  await phone.dispatch(saveDraft(summary.id));
  expect(getEntries(phone)).toMatchObject([
    {
      body: 'By the AI.\n\nBy hand.',
      intention: 'Call home',
      deeds: ['Fajr at the mosque', 'Charity', 'Quran'].map(description => ({
        description,
      })),
      totalPoints: 35,
      deviceCopy: false,
    },
  ]);
});

test('switching a joined Summary to the replies keeps the joined text', async () => {
  const { phone, summary } = await launchWithSummary();
  phone.dispatch(joinIntoDraft(summary, getEntries(phone)));
  expect(switchBody(phone.state().drafts[summary.id]).body).toBe(
    'My reply.\n\nBy hand.',
  );
});

test('a second phone sees one joined entry and one used session', async () => {
  const phone = await launchWithTwoEntries();
  await phone.signIn(server, 'joiner');
  await phone.sync();
  await saveJoin(phone);
  await phone.sync();

  const secondPhone = await createPhone(server.url).launch();
  await secondPhone.signIn(server, 'joiner');
  await secondPhone.sync();
  expect(getEntries(secondPhone)).toMatchObject([
    { body: 'By the AI.\n\nBy hand.', deviceCopy: false },
  ]);
  expect(selectSessionsLeft(secondPhone.state())).toBe(4);
});

test('joining gives no session back', async () => {
  const phone = await launchWithTwoEntries();
  await saveJoin(phone);
  expect(selectSessionsLeft(phone.state())).toBe(4);
});

test('discarding a join changes neither entry', async () => {
  const phone = await launchWithTwoEntries();
  const entries = getEntries(phone);
  phone.dispatch(draftDropped(openJoin(phone)));
  expect(getEntries(phone)).toEqual(entries);
});

test('texts too long for one entry are neither cut nor deleted', async () => {
  const phone = await launchWithTwoEntries();
  await editEntry(phone, getEntries(phone)[0], 'a'.repeat(5000));
  const entries = getEntries(phone);
  await saveJoin(phone);
  expect(getEntries(phone)).toEqual(entries);
});

test('an entry edited after it was joined is not deleted', async () => {
  const phone = await launchWithTwoEntries();
  const draftId = openJoin(phone);
  await editEntry(phone, getEntries(phone)[0], 'A later edit.');
  await phone.dispatch(saveDraft(draftId));
  expect(getEntries(phone).map(entry => entry.body)).toContain('A later edit.');
});

test("the deleted entry's star passes to the joined entry", async () => {
  const phone = await launchWithTwoEntries();
  await phone.dispatch(setFavourite(getEntryKey(getEntries(phone)[0]), true));
  await saveJoin(phone);
  expect(getEntries(phone)).toMatchObject([{ favourite: true }]);
});

test("the deleted entry's other versions pass to the joined entry", async () => {
  const phone = await launchWithTwoEntries();
  const [staleEntry] = getEntries(phone);
  await editEntry(phone, staleEntry, 'First edit.');
  await editEntry(phone, staleEntry, 'Conflicting edit.');
  await saveJoin(phone);
  expect(getEntries(phone)).toMatchObject([
    { otherVersions: [{ body: 'First edit.' }] },
  ]);
});
