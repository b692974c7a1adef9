import { EXCUSED_TOPICS } from '@muhasabah/core';
import * as selfHarm from '../../../core/safety/selfHarm';
import {
  getAnswerSchema,
  startModelServer,
} from '../../../test/support/modelServer';
import { createPhone } from '../../../test/support/phone';
import { startTestServer } from '../../../test/support/server';
import { saveDraft } from '../drafts/thunks';
import { observanceRestored } from '../observance';
import { accountSessionsCounted } from '../usage';
import { buildChatRequest } from './chatRequest';
import { finishByHand } from './finishByHand';
import { screenTypedReply } from './screening';
import { selectUnfinishedSessions } from './selectors';
import { getUserWords } from './session';
import { reflectionRestored, replyTyped } from './slice';
import {
  continueSession,
  discardSession,
  dismissSupport,
  finishSession,
  resumeSession,
  sendReply,
  startSession,
} from './thunks';

const LAST_NIGHT = '2027-01-06';
const TONIGHT = '2027-01-07';
const FLAGGED_REPLY = 'I cut myself';
const TURN = { selfHarm: false, topic: 'listen', message: 'Tell me more.' };
const CLOSING = {
  selfHarm: false,
  deeds: [
    {
      quote: 'prayed Fajr',
      status: 'done',
      category: 'salah',
      practice: 'fajr',
      description: 'Prayed Fajr',
      points: 10,
    },
  ],
  diary: 'Today I prayed Fajr.',
  verse: { surah: 94, ayah: 5 },
};

const answerNormally = request =>
  getAnswerSchema(request).properties.diary ? CLOSING : TURN;
const answerWithFlag = request => ({
  ...answerNormally(request),
  selfHarm: true,
});
const answerWithError = (_request, response) => {
  response.writeHead(500).end();
};

let model;
let server;
let phone;

const getSession = () => phone.state().reflection.session;
const getUnfinished = () => selectUnfinishedSessions(phone.state());
const getRequest = () => phone.dispatch(buildChatRequest(getSession()));
const getRoles = () => getSession().messages.map(({ role }) => role);
const openChat = async night => {
  phone.dispatch(startSession(night));
  await phone.dispatch(continueSession());
};
const dismissCard = async () => {
  phone.dispatch(dismissSupport(getUnfinished()[0].id));
  await phone.dispatch(continueSession());
};
const expectSupport = () =>
  expect(getUnfinished()).toMatchObject([{ status: 'abandoned' }]);

beforeAll(async () => {
  model = await startModelServer();
  server = await startTestServer({ companion: model.companion });
});
beforeEach(async () => {
  model.answer = answerNormally;
  phone = await createPhone(server.url).launch();
});
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await server.stop();
  model.stop();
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
    phone = await createPhone(server.url).launch();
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

describe('support', () => {
  beforeEach(() => openChat(TONIGHT));

  test('a reply that has passed the screen is not read again', async () => {
    const scan = jest.spyOn(selfHarm, 'scanForSelfHarm');
    await phone.say('A long day');
    await phone.say('I prayed Fajr');
    await phone.dispatch(finishSession());
    expect(scan.mock.calls).toEqual([['A long day'], ['I prayed Fajr']]);
  });

  test('after a dismissal, neither layer keeps the night from being saved', async () => {
    model.answer = answerWithFlag;
    await phone.say(FLAGGED_REPLY);
    expectSupport();
    await dismissCard();
    expect(getRoles()).toEqual(['ai', 'user', 'ai']);
    await phone.dispatch(finishSession());
    await phone.dispatch(saveDraft(getSession().entryId));
    expect(phone.entriesOnDisk()).toHaveLength(1);
  });

  test('a dismissal marks only the reply that brought the card', async () => {
    await phone.say('A long day');
    await phone.say(FLAGGED_REPLY);
    await dismissCard();
    const { messages } = await getRequest();
    expect(messages.filter(message => message.supportDismissed)).toMatchObject([
      { text: FLAGGED_REPLY },
    ]);
  });

  test('a reply after a dismissal is screened as before', async () => {
    await phone.say(FLAGGED_REPLY);
    await dismissCard();
    await phone.say('I want to end my life');
    expectSupport();
  });

  test('a card that interrupted the close goes on to the Summary when dismissed', async () => {
    await phone.say('I prayed Fajr');
    model.answer = answerWithFlag;
    await phone.dispatch(finishSession());
    expectSupport();
    await dismissCard();
    expect(phone.state().drafts).toHaveProperty([getSession().entryId]);
  });

  test('a reopened chat cannot complete a night twice', async () => {
    await phone.say(FLAGGED_REPLY);
    await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
    await dismissCard();
    expect(phone.state().aiCall.failure).toBe('night_completed');
  });
});

describe('after a failed turn', () => {
  beforeEach(async () => {
    await openChat(TONIGHT);
    model.answer = answerWithError;
    await phone.say('A long day');
  });

  test('another reply can be sent', async () => {
    model.answer = answerNormally;
    await phone.say('I prayed Fajr');
    expect(getRoles()).toEqual(['ai', 'user', 'user', 'ai']);
  });

  test.each([
    ['Send', sendReply],
    ['Finish', finishSession],
    ['Finish by hand', finishByHand],
    ['a pause', screenTypedReply],
  ])('%s screens the typed words', async (_name, createThunk) => {
    phone.dispatch(replyTyped(FLAGGED_REPLY));
    await phone.dispatch(createThunk());
    expectSupport();
  });

  describe('typed words whose card was dismissed', () => {
    beforeEach(async () => {
      phone.dispatch(replyTyped(FLAGGED_REPLY));
      await phone.dispatch(screenTypedReply());
      await dismissCard();
    });

    test('are sent without a second card', async () => {
      await phone.dispatch(sendReply());
      expect(getSession().messages.at(-1)).toMatchObject({
        text: FLAGGED_REPLY,
        supportDismissed: true,
      });
    });

    test('are screened again once changed', async () => {
      await phone.say(`${FLAGGED_REPLY} on purpose`);
      expectSupport();
    });
  });

  test('Finish by hand carries the replies and the typed words, and uses no session', async () => {
    phone.dispatch(replyTyped('but a good one '));
    const draft = await phone.dispatch(finishByHand());
    await phone.dispatch(saveDraft(draft.id));
    expect(phone.entriesOnDisk()).toMatchObject([
      { body: 'A long day\nbut a good one', sessionId: null },
    ]);
    expect([phone.state().usage, getUnfinished()]).toEqual([{}, []]);
  });
});
