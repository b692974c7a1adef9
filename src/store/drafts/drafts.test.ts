import { getVerse, listVerses, NO_VERSE } from '@muhasabah/core';
import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { startByHand } from './byHand';
import { toDraft } from './rules';
import { draftChanged, draftOpened } from './slice';
import { closeDraft } from './unsaved';
import { findNextVerse } from './verses';

const [SAMPLE] = sampleEntries({ count: 1, lastNight: '2027-01-06' });

const launchWithOpenEditor = async (entry = SAMPLE) => {
  const phone = await createPhone(
    '',
    storedRows({ entries: [entry] }),
  ).launch();
  const [stored] = await phone.diary();
  phone.dispatch(draftOpened(toDraft(stored)));
  return phone;
};

test('untouched editors leave no draft after a kill', async () => {
  const phone = await launchWithOpenEditor();
  await phone.dispatch(startByHand('2027-01-07'));
  await phone.writeState();
  await phone.launch();
  expect(phone.state().drafts).toEqual({});
});

test('leaving an edited entry keeps its draft', async () => {
  const phone = await launchWithOpenEditor();
  phone.dispatch(draftChanged({ id: SAMPLE.id, intention: 'Call home' }));
  phone.dispatch(closeDraft(SAMPLE.id));
  expect(phone.state().drafts[SAMPLE.id].intention).toBe('Call home');
});

test("startByHand appends to the night's existing draft", async () => {
  const phone = await createPhone('').launch();
  await phone.dispatch(startByHand('2027-01-07', 'By hand.'));
  await phone.dispatch(startByHand('2027-01-07', 'From the chat.'));
  expect(Object.values(phone.state().drafts)).toMatchObject([
    { body: 'By hand.\n\nFrom the chat.' },
  ]);
});

test('editing an imported entry adds no verse', async () => {
  const phone = await launchWithOpenEditor({
    ...SAMPLE,
    ...NO_VERSE,
    imported: true,
  });
  await phone.saveAs(SAMPLE.id, 'Edited.');
  const [entry] = await phone.diary();
  expect([entry.body, getVerse(entry)]).toEqual(['Edited.', null]);
});

test("the word for the day chooses the verse's theme", async () => {
  const phone = await createPhone('').launch();
  const verse = await phone.dispatch(
    findNextVerse(getVerse(SAMPLE), 'worried', []),
  );
  expect(listVerses([], ['worry'])).toContainEqual(verse);
});
