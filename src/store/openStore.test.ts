import { sampleEntries } from '../../dev/samples/diary';
import { storedRows } from '../../dev/samples/storedRows';
import { scriptedCompanion } from '../../dev/server/scriptedCompanion';
import { createPhone } from '../../test/support/phone';
import { startTestServer } from '../../test/support/server';
import { getEntryKey } from './diary/keys';
import { loadEntries } from './diary/thunks';
import { draftChanged } from './drafts/slice';
import { saveDraft } from './drafts/thunks';
import { replyTyped } from './reflection/slice';
import {
  continueSession,
  finishSession,
  startSession,
} from './reflection/thunks';
import { deleteEntry } from './trash/thunks';

const STATE = 'persist:state';
const close = jest.fn(scriptedCompanion.close);
const pause = () => new Promise(resolve => setTimeout(resolve, 50));
const nights = (count, languages) =>
  sampleEntries({ count, languages, lastNight: '2027-01-06' });

let server;
beforeAll(async () => {
  server = await startTestServer({
    companion: { ...scriptedCompanion, close },
  });
});
afterAll(() => server.stop());

describe('a kill', () => {
  test('at each step of a night loses nothing and asks for the summary once', async () => {
    close.mockClear();
    const phone = await createPhone(server.url).launch();
    const entryId = () => phone.state().reflection.session.entryId;
    const kept = () => {
      const { reflection, drafts, usage, streak, profile } = phone.state();
      return { reflection, drafts, usage, streak, profile };
    };
    const steps = [
      () => phone.dispatch(startSession()),
      () => phone.dispatch(continueSession()),
      () => phone.dispatch(replyTyped('I pray')),
      () => phone.say('I prayed Fajr'),
      () => phone.dispatch(finishSession()),
      () => phone.dispatch(continueSession()),
      () =>
        phone.dispatch(draftChanged({ id: entryId(), body: 'My own words' })),
      () => phone.dispatch(saveDraft(entryId())),
    ];
    for (const step of steps) {
      await step();
      const before = kept();
      await phone.writeState();
      await phone.launch();
      expect(kept()).toEqual(before);
    }
    expect(close).toHaveBeenCalledTimes(1);
    expect(phone.entriesOnDisk()).toMatchObject([{ body: 'My own words' }]);
    expect(phone.rows.get(STATE)).not.toContain('Fajr');
  });

  test('between writing the entry and the state counts the night once', async () => {
    const phone = await createPhone(server.url).launch();
    const id = await phone.reflect('I prayed Fajr');
    await phone.writeState();
    phone.fails = (kind, key) => kind === 'write' && key === STATE;
    await phone.dispatch(saveDraft(id));

    await phone.launch();
    expect(phone.state()).toMatchObject({
      reflection: { session: null },
      usage: { '2027-01': 1 },
      streak: { current: 1, lastDate: '2027-01-07' },
    });
    expect(phone.state().drafts).toEqual({});
  });

  test('while waiting for the AI asks again without doubling the reply', async () => {
    const phone = await createPhone(server.url).launch();
    phone.dispatch(startSession());
    await phone.dispatch(continueSession());
    const lost = phone.say('I prayed Fajr');
    await phone.writeState();
    await phone.launch();
    await Promise.all([lost, phone.dispatch(continueSession())]);
    expect(
      phone.state().reflection.session.messages.map(({ role }) => role),
    ).toEqual(['ai', 'user', 'ai']);
  });
});

test('the night and the month are frozen at Start, and saving twice saves once', async () => {
  const phone = createPhone(server.url);
  phone.now = new Date(2027, 1, 1, 1, 0);
  await phone.launch();
  const id = await phone.reflect('I prayed Fajr');
  phone.now = new Date(2027, 2, 1, 9, 0);
  await Promise.all([
    phone.dispatch(saveDraft(id)),
    phone.dispatch(saveDraft(id)),
  ]);
  expect(phone.entriesOnDisk()).toMatchObject([
    { localDate: '2027-01-31', monthKey: '2027-02' },
  ]);
  expect(phone.state().usage).toEqual({ '2027-02': 1 });
});

test('Finish takes along the words that are still in the input', async () => {
  const phone = await createPhone(server.url).launch();
  phone.dispatch(startSession());
  await phone.dispatch(continueSession());
  await phone.say('I prayed Fajr.');
  phone.dispatch(replyTyped('I helped a neighbour.'));
  await phone.dispatch(finishSession());
  expect(Object.values(phone.state().drafts)[0].body).toBe(
    'I prayed Fajr. I helped a neighbour.',
  );
});

describe('a failed read never writes', () => {
  test.each([
    ['a read error', phone => (phone.fails = kind => kind === 'read')],
    ['a listing error', phone => (phone.fails = kind => kind === 'list')],
    [
      'a newer format',
      phone =>
        phone.rows.set(
          STATE,
          phone.rows.get(STATE).replace('version\\":2', 'version\\":3'),
        ),
    ],
  ])('%s', async (_, damage) => {
    const phone = createPhone(server.url, storedRows({ entries: nights(3) }));
    damage(phone);
    const before = new Map(phone.rows);
    await expect(phone.launch()).rejects.toThrow();
    await pause();
    expect(phone.rows).toEqual(before);
  });

  test.each([
    ['damaged', (phone, row) => phone.rows.set(row, '{"version":1,"ent')],
    [
      'refused by the disk',
      (phone, row) =>
        (phone.fails = (kind, key) => kind === 'read' && key === row),
    ],
  ])(
    'one entry that is %s stays on disk and hides no other',
    async (_, damage) => {
      const entries = nights(3);
      const phone = createPhone(server.url, storedRows({ entries }));
      const row = `entry:${getEntryKey(entries[1])}`;
      damage(phone, row);
      const before = phone.rows.get(row);

      await phone.launch();
      expect(Object.values(phone.state().diary.loaded)).toMatchObject([
        entries[0],
        entries[2],
      ]);
      await expect(
        phone.dispatch(deleteEntry(getEntryKey(entries[1]))),
      ).rejects.toThrow();
      expect(phone.rows.get(row)).toBe(before);
    },
  );
});

test('a full disk keeps the summary, says so, and saves once there is room', async () => {
  const phone = await createPhone(server.url).launch();
  phone.fails = kind => kind === 'write';
  const id = await phone.reflect('I prayed Fajr');
  await expect(phone.dispatch(saveDraft(id))).rejects.toThrow();
  await expect(phone.writeState()).rejects.toThrow();
  expect(phone.state()).toMatchObject({
    drafts: { [id]: { body: 'I prayed Fajr' } },
    device: { isStorageFailing: true },
    streak: { current: 0 },
  });
  expect(phone.taps).toEqual([]);

  phone.fails = () => false;
  await phone.dispatch(saveDraft(id));
  await phone.writeState();
  expect(phone.entriesOnDisk()).toHaveLength(1);
  expect(phone.state().device.isStorageFailing).toBe(false);
});

test('3,650 Arabic entries survive a store that refuses rows over 2 MB', async () => {
  const entries = nights(3650, ['ar']);
  expect(Buffer.byteLength(JSON.stringify(entries))).toBeGreaterThan(
    2 * 1024 * 1024,
  );
  const phone = await createPhone(server.url).launch();
  await phone.dispatch((_dispatch, _getState, { rows }) =>
    rows.write(createPhone('', storedRows({ entries })).entriesOnDisk()),
  );
  await phone.launch();
  await phone.dispatch(saveDraft(await phone.reflect('صليت الفجر')));
  await phone.writeState();

  await phone.launch();
  await phone.dispatch(loadEntries(phone.state().diary.keys));
  const { diary, streak } = phone.state();
  expect(diary.keys.map(key => diary.loaded[key].body)).toEqual([
    'صليت الفجر',
    ...entries.map(({ body }) => body),
  ]);
  expect(streak.current).toBe(3651);
});
