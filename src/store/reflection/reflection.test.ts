import { EXCUSED_TOPICS } from '@muhasabah/core';
import { CLOSING, setUpChatPhone, TURN } from '../../../test/support/chatPhone';
import { saveDraft } from '../drafts/thunks';
import { observanceRestored } from '../observance';
import { accountSessionsCounted } from '../usage';
import { getUserWords } from './session';
import { reflectionRestored } from './slice';
import {
  discardSession,
  finishSession,
  resumeSession,
  startSession,
} from './thunks';

const LAST_NIGHT = '2027-01-06';
const TONIGHT = '2027-01-07';

const chat = setUpChatPhone();
const { getRequest, getRoles, getSession, getUnfinished, openChat } = chat;
let phone;
beforeEach(() => {
  ({ phone } = chat);
});

describe('a chat of an earlier night', () => {
  let earlier;
  beforeEach(async () => {
    await openChat(LAST_NIGHT);
    await phone.say('A long day');
    earlier = getSession();
  });

  test('outlives the whole of tonight and a restart', async () => {
    await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
    await phone.writeState();
    await phone.launch();
    expect(getUnfinished()).toEqual([earlier]);
  });

  test('is resumed when its night is started again', async () => {
    await openChat(TONIGHT);
    await openChat(LAST_NIGHT);
    expect(phone.state().reflection).toMatchObject({
      session: earlier,
      setAside: [],
    });
  });

  test('keeps its Summary, and is saved under its own date', async () => {
    await phone.dispatch(finishSession());
    await phone.reflect('I prayed Fajr');
    phone.dispatch(resumeSession(earlier.id));
    await phone.dispatch(saveDraft(earlier.entryId));
    expect(phone.entriesOnDisk()).toMatchObject([{ localDate: LAST_NIGHT }]);
    expect(getUnfinished()).toMatchObject([{ localDate: TONIGHT }]);
  });

  test('is discarded with its Summary, and nothing else', async () => {
    await phone.dispatch(finishSession());
    const entryId = await phone.reflect('I prayed Fajr');
    phone.dispatch(discardSession(earlier));
    expect(getUnfinished()).toMatchObject([{ entryId }]);
    expect(Object.keys(phone.state().drafts)).toEqual([entryId]);
  });

  test("does not pass its late turn to tonight's chat", async () => {
    const pendingTurn = phone.say('And a long evening');
    await openChat(TONIGHT);
    await pendingTurn;
    expect(getRoles()).toEqual(['ai']);
  });

  test("cannot use the AI once the month's sessions are used", async () => {
    await openChat(TONIGHT);
    phone.dispatch(accountSessionsCounted({ month: '2027-01', sessions: 5 }));
    phone.dispatch(resumeSession(earlier.id));
    await phone.dispatch(finishSession());
    expect(phone.state().aiCall.failure).toBe('allowance_used');
  });

  test("holds the month's last session while its Summary is unsaved", async () => {
    await phone.dispatch(finishSession());
    phone.dispatch(accountSessionsCounted({ month: '2027-01', sessions: 4 }));
    await openChat(TONIGHT);
    expect(phone.state().aiCall.failure).toBe('allowance_used');
  });

  test('is added once when its account returns', async () => {
    const { reflection } = phone.state();
    phone = await chat.replacePhone();
    await phone.reflect('I prayed Fajr');
    phone.dispatch(reflectionRestored(reflection));
    phone.dispatch(reflectionRestored(reflection));
    expect(getUnfinished().map(getUserWords)).toEqual([
      ['I prayed Fajr'],
      ['A long day'],
    ]);
  });
});

test("last night's session counts against the current month", () => {
  phone.now = new Date(2027, 1, 1, 7, 0);
  phone.dispatch(startSession('2027-01-31'));
  expect(getSession()).toMatchObject({
    localDate: '2027-01-31',
    monthKey: '2027-02',
  });
});

describe('a request', () => {
  beforeEach(() => openChat(TONIGHT));

  test('sends each topic back', async () => {
    await phone.say('A long day');
    expect((await getRequest()).messages.slice(1)).toEqual([
      { role: 'user', text: 'A long day' },
      { role: 'ai', text: TURN.message, topic: 'listen' },
    ]);
  });

  test("is about yesterday only for last night's chat", async () => {
    expect((await getRequest()).isAboutYesterday).toBe(false);
    await openChat(LAST_NIGHT);
    expect((await getRequest()).isAboutYesterday).toBe(true);
  });

  test('skips prayer and fasting only while the user is excused', async () => {
    expect((await getRequest()).skippedTopics).toBeUndefined();
    phone.dispatch(
      observanceRestored({
        ...phone.state().observance,
        excusedPeriods: [{ from: TONIGHT, to: null }],
      }),
    );
    expect((await getRequest()).skippedTopics).toEqual(EXCUSED_TOPICS);
  });
});

test("the Summary's draft has the quotes and the user's own replies", async () => {
  const entryId = await phone.reflect('I prayed Fajr');
  expect(phone.state().drafts[entryId]).toMatchObject({
    body: CLOSING.diary,
    hiddenBody: 'I prayed Fajr',
    deeds: [{ quote: 'prayed Fajr' }],
  });
});
